import type { Tone } from '@/theme'

export const toneBackgroundClasses: Record<Tone, string> = {
  neutral: 'bg-surface-muted',
  accent: 'bg-accent-subtle',
  success: 'bg-success-subtle',
  warning: 'bg-warning-subtle',
  danger: 'bg-danger-subtle',
}
