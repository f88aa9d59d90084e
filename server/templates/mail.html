<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ heading }}</title>
</head>
<body style="margin:0;background:#F5F7FA;color:#14233C;font-family:'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr><td align="center" style="padding:32px 16px">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px">
        <tr><td style="padding:0 8px 16px;font-size:22px;font-weight:700;color:#0B5FB0">Absah</td></tr>
        <tr><td style="background:#FFFFFF;border-radius:24px;padding:32px 28px;word-break:break-word">
          <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">{{ heading }}</h1>
          <p style="margin:0;font-size:16px;line-height:24px;color:#586780;white-space:pre-line">{{ body }}</p>
          {% if let Some(code) = code %}
          <p style="margin:24px 0 0;padding:16px;border-radius:16px;background:#E6F0FA;color:#0B5FB0;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">{{ code }}</p>
          {% endif %}
          {% if let Some(quote) = quote %}
          <p style="margin:20px 0 0;padding:16px;border-radius:16px;background:#EBEFF5;font-size:16px;line-height:24px;white-space:pre-line">{{ quote }}</p>
          {% endif %}
          {% if let Some(link) = link %}
          <a href="{{ link }}" style="display:block;margin-top:24px;padding:16px;border-radius:16px;background:#0B5FB0;color:#FFFFFF;font-size:16px;line-height:24px;font-weight:600;text-align:center;text-decoration:none">{{ action }}</a>
          {% endif %}
        </td></tr>
        <tr><td style="padding:16px 8px 0;font-size:12px;line-height:16px;color:#586780">{{ footer }}</td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>
