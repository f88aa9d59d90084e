<!doctype html>
<html lang="{{ locale }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<meta name="color-scheme" content="light dark">
<title>{{ self.localize("status-title") }} · Absah</title>
<style>{% include "status.css" %}</style>
</head>
<body>
<svg class="sprite" aria-hidden="true">
  <symbol id="seal" viewBox="0 0 24 24">
    <circle cx="12" cy="12" r="7.2" fill="currentColor" stroke="currentColor" stroke-width="6.6" pathLength="8" stroke-dasharray="0 1"/>
    <path class="knockout" d="m8.3 12.3 2.5 2.5 5-5.2"/>
  </symbol>
  <symbol id="check" viewBox="0 0 24 24"><circle cx="12" cy="12" r="10" fill="currentColor"/><path class="knockout" d="m8 12.3 2.7 2.7L16 9.5"/></symbol>
  <symbol id="clock" viewBox="0 0 24 24"><circle cx="12" cy="12" r="10" fill="currentColor"/><path class="knockout" d="M12 7v5h4.5"/></symbol>
  <symbol id="cross" viewBox="0 0 24 24"><circle cx="12" cy="12" r="10" fill="currentColor"/><path class="knockout" d="m8.7 8.7 6.6 6.6m0-6.6-6.6 6.6"/></symbol>
  <symbol id="alert" viewBox="0 0 24 24"><circle cx="12" cy="12" r="10" fill="currentColor"/><path class="knockout" d="M12 7.2v5.6m0 3.8v.1"/></symbol>
</svg>
<header>
  <span class="logo"><svg aria-hidden="true"><use href="#seal"/></svg>Absah</span>
  <nav>
    <a href="?lang=id" lang="id" aria-label="Bahasa Indonesia"{% if locale == Locale::Id %} aria-current="true"{% endif %}>ID</a>
    <a href="?lang=en" lang="en" aria-label="English"{% if locale == Locale::En %} aria-current="true"{% endif %}>EN</a>
  </nav>
</header>
<main>
  <h1>{{ self.localize("status-title") }}</h1>
  <section class="card verdict {{ verdict.tone }}">
    <svg aria-hidden="true"><use href="#{{ verdict.icon }}"/></svg>
    <div>
      <h2>{{ verdict.text }}</h2>
      <p>{{ summary }}</p>
    </div>
  </section>
  {% if !signers.is_empty() %}
  <section class="card">
    <div class="card-heading">
      <h2>{{ self.localize("status-signers-heading") }}</h2>
      <span class="muted">{{ progress }}</span>
    </div>
    <ol>
      {% for signer in signers %}
      <li>
        <span class="avatar {% if signer.time.is_some() %}color-{{ signer.color_index }}{% endif %}" aria-hidden="true">{{ signer.initials }}</span>
        <div>
          <h3>{{ signer.name }}</h3>
          <p class="state {{ signer.state.tone }}"><svg aria-hidden="true"><use href="#{{ signer.state.icon }}"/></svg>{{ signer.state.text }}</p>
          {% if let Some(time) = signer.time %}<p class="muted">{{ time }}</p>{% endif %}
          {% if let Some(serial) = signer.certificate_serial %}<p class="muted caption">{{ self.localize("audit-label-certificate-serial") }} {{ serial }}</p>{% endif %}
        </div>
      </li>
      {% endfor %}
    </ol>
  </section>
  <dl class="card">
    {% for (label, value) in times %}
    <div><dt class="muted">{{ label }}</dt><dd>{{ value }}</dd></div>
    {% endfor %}
  </dl>
  {% endif %}
  <section class="card">
    <h2>{{ self.localize("status-verify-heading") }}</h2>
    <p class="muted">{{ self.localize("status-verify-body") }}</p>
    <a class="button" href="{{ verify_url }}">{{ self.localize("status-verify-action") }}</a>
  </section>
  <footer class="muted caption">{{ self.localize("status-privacy") }}</footer>
</main>
</body>
</html>
