import { buildCertificate, buildMe } from '@dev/testing/builders'
import { renderScreen } from '@dev/testing/renderScreen'
import { screen, waitFor } from '@testing-library/react-native'

import { useLocaleSync } from '@/api/profile'
import type { Me } from '@/api/types'

import { ProfileScreen } from './ProfileScreen'

it('shows the verified identity and the active certificate with its dates', async () => {
  renderScreen(ProfileScreen)

  expect(await screen.findByText('Verified')).toBeOnTheScreen()
  expect(screen.getByText('Active')).toBeOnTheScreen()
  expect(screen.getByText('4 Nov 2026 – 4 Nov 2027')).toBeOnTheScreen()
})

it.each<[string, Partial<Me>]>([
  ['Not issued', { kycStatus: 'none', certificate: null }],
  ['Pending', { kycStatus: 'pending', certificate: null }],
  ['Rejected', { kycStatus: 'rejected', certificate: null }],
  ['Expires soon', { certificate: buildCertificate({ isRenewable: true }) }],
  ['Expired', { certificate: buildCertificate({ state: 'expired', isRenewable: true }) }],
  ['Revoked', { certificate: buildCertificate({ state: 'revoked', isRenewable: true }) }],
])('shows the status %s', async (status, overrides) => {
  renderScreen(ProfileScreen, { me: buildMe(overrides) })

  expect(await screen.findByText(status)).toBeOnTheScreen()
})

it('offers no revocation without an active certificate', async () => {
  renderScreen(ProfileScreen, { me: buildMe({ kycStatus: 'none', certificate: null }) })

  await screen.findByText('Not issued')

  expect(screen.queryByText('Revoke certificate')).toBeNull()
})

it('switches the language of the app and of notifications', async () => {
  function SyncedProfileScreen() {
    useLocaleSync()
    return <ProfileScreen />
  }
  const routes = { 'PATCH /me': buildMe({ locale: 'id' }) }
  const { user, api } = renderScreen(SyncedProfileScreen, { routes })

  await user.press(await screen.findByRole('button', { name: /Language/ }))
  await user.press(screen.getByRole('radio', { name: 'Bahasa Indonesia' }))

  expect(await screen.findByText('Sertifikat digital')).toBeOnTheScreen()
  await waitFor(() => expect(api.findRequests('PATCH /me')[0]?.body).toEqual({ locale: 'id' }))
})

it('explains why biometrics are off when none are enrolled', async () => {
  renderScreen(ProfileScreen, {
    configureAdapters: ({ biometrics }) =>
      biometrics.getAvailability.mockResolvedValue('not_enrolled'),
  })

  expect(await screen.findByText(/Add a fingerprint or face/)).toBeOnTheScreen()
  expect(screen.getByRole('switch', { name: 'Biometrics' })).toBeDisabled()
})

it('turns biometrics off on the server and on the device', async () => {
  const { adapters, api, user } = renderScreen(ProfileScreen, {
    me: buildMe({ biometricEnabled: true }),
    routes: { 'DELETE /me/biometrics': null },
  })

  await user.press(await screen.findByRole('switch', { name: 'Biometrics', checked: true }))

  await waitFor(() => expect(adapters.biometrics.removeSecret).toHaveBeenCalled())
  expect(api.findRequests('DELETE /me/biometrics')).toHaveLength(1)
})

it('opens the signature pad to redraw the signature', async () => {
  const { getCurrentRoute, user } = renderScreen(ProfileScreen)

  await user.press(await screen.findByRole('button', { name: 'Redraw' }))

  expect(getCurrentRoute().name).toBe('Signature')
})
