import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint'
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey'

import { useBiometrics } from '@/api/biometrics'
import type { IconComponent } from '@/ui'

/** Returns the icon of the check that follows Confirm: biometrics or the PIN. */
export function useConfirmIcon(): IconComponent {
  return useBiometrics().isEnabled ? FingerprintIcon : LockKeyIcon
}
