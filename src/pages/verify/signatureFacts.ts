import { isWithinInterval } from 'date-fns/isWithinInterval'
import type { TFunction } from 'i18next'

import type { VerifiedSignature } from '@/api/types'

/** From worst to best. */
const OUTCOMES = ['fail', 'unknown', 'warning', 'pass'] as const

export type FactOutcome = (typeof OUTCOMES)[number]
export type SignatureFact = { outcome: FactOutcome; title: string; detail: string | null }

type CertificateFinding = VerifiedSignature['certificateStatus'] | 'expiredSince'
type Translate = TFunction<'verify'>
type FormatDate = (time: string) => string

const certificateOutcomes: Record<CertificateFinding, FactOutcome> = {
  valid: 'pass',
  expired: 'fail',
  expiredSince: 'warning',
  revoked: 'fail',
  unknown: 'warning',
}

function describeIntegrity(signature: VerifiedSignature, t: Translate): SignatureFact {
  const { isIntact, modificationLevel } = signature
  if (isIntact === false || modificationLevel === 'disallowed') {
    return { outcome: 'fail', title: t('facts.changed'), detail: t('facts.changedDetail') }
  }
  if (isIntact === null) {
    return {
      outcome: 'unknown',
      title: t('facts.integrityUnknown'),
      detail: t('facts.integrityUnknownDetail'),
    }
  }
  if (modificationLevel === 'form_values' || modificationLevel === 'annotations') {
    return {
      outcome: 'warning',
      title: t('facts.signedContentIntact'),
      detail: t(
        modificationLevel === 'form_values' ? 'facts.formValuesAdded' : 'facts.annotationsAdded',
      ),
    }
  }
  return {
    outcome: 'pass',
    title: t('facts.unchanged'),
    detail: t(modificationLevel === 'none' ? 'facts.nothingAdded' : 'facts.onlySignaturesAdded'),
  }
}

/** The server reports `expired` also for a certificate that was valid at the stated time. */
function getCertificateFinding(signature: VerifiedSignature): CertificateFinding {
  const { certificateStatus, signedAt, certificateNotBefore, certificateNotAfter } = signature
  if (certificateStatus !== 'expired' || !certificateNotBefore || !certificateNotAfter) {
    return certificateStatus
  }
  const validityPeriod = { start: certificateNotBefore, end: certificateNotAfter }
  return signedAt && !isWithinInterval(signedAt, validityPeriod) ? 'expired' : 'expiredSince'
}

function describeCertificate(
  signature: VerifiedSignature,
  t: Translate,
  formatDate: FormatDate,
): SignatureFact {
  const { certificateNotBefore, certificateNotAfter } = signature
  const finding = getCertificateFinding(signature)
  return {
    outcome: certificateOutcomes[finding],
    title: t(`facts.certificate.${finding}`),
    detail:
      certificateNotBefore && certificateNotAfter
        ? t('facts.validityPeriod', {
            from: formatDate(certificateNotBefore),
            until: formatDate(certificateNotAfter),
          })
        : null,
  }
}

function describeIssuer({ isTrusted, issuerName }: VerifiedSignature, t: Translate): SignatureFact {
  return isTrusted
    ? { outcome: 'pass', title: t('facts.trusted'), detail: issuerName }
    : { outcome: 'warning', title: t('facts.untrusted'), detail: issuerName }
}

function describeWeakAlgorithm(t: Translate): SignatureFact {
  return {
    outcome: 'warning',
    title: t('facts.weakAlgorithm'),
    detail: t('facts.weakAlgorithmDetail'),
  }
}

function describeTime(signature: VerifiedSignature, t: Translate): SignatureFact {
  if (signature.isTimeProven) {
    return {
      outcome: 'pass',
      title: t('facts.timestamped'),
      detail: signature.hasValidationData ? t('facts.longTerm') : null,
    }
  }
  return {
    outcome: 'warning',
    title: t('facts.timeNotProven'),
    detail: t(signature.hasTimestamp ? 'facts.untrustedTimestamp' : 'facts.signerClock'),
  }
}

/**
 * Describes `signature` as facts about integrity, certificate, issuer, algorithm and time, and
 * returns the worst outcome of all but the time: a signature without a timestamp can be valid.
 */
export function describeSignature(
  signature: VerifiedSignature,
  t: Translate,
  formatDate: FormatDate,
): { outcome: FactOutcome; facts: SignatureFact[] } {
  const decisiveFacts = [
    describeIntegrity(signature, t),
    describeCertificate(signature, t, formatDate),
    describeIssuer(signature, t),
    ...(signature.usesWeakAlgorithm ? [describeWeakAlgorithm(t)] : []),
  ]
  const worstOutcome = OUTCOMES.find((outcome) =>
    decisiveFacts.some((fact) => fact.outcome === outcome),
  )
  const hasSigningTime = signature.type === 'signature' && signature.isIntact
  const timeFacts = hasSigningTime ? [describeTime(signature, t)] : []
  return { outcome: worstOutcome ?? 'unknown', facts: [...decisiveFacts, ...timeFacts] }
}
