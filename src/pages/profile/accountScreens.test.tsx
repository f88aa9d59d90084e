import { buildCertificate, buildMe } from '@dev/testing/builders'
import { createRefusal } from '@dev/testing/FakeApi'
import { enterPin } from '@dev/testing/interactions'
import { renderScreen } from '@dev/testing/renderScreen'
import { screen, waitFor } from '@testing-library/react-native'

import { AboutScreen } from './AboutScreen'
import { ContactsScreen } from './ContactsScreen'
import { DeleteAccountScreen } from './DeleteAccountScreen'
import { DevicesScreen } from './DevicesScreen'
import { PrivacyScreen } from './PrivacyScreen'
import { RevokeCertificateScreen } from './RevokeCertificateScreen'

const PIN = '246813'
const findButton = (name: string | RegExp) => screen.findByRole('button', { name })

describe('Revoke certificate', () => {
  it('needs a reason first', async () => {
    renderScreen(RevokeCertificateScreen)

    expect(await findButton('Continue')).toBeDisabled()
  })

  it('sends the reason with the PIN', async () => {
    const routes = { 'POST /certificate/revoke': buildCertificate({ state: 'revoked' }) }
    const { user, api } = renderScreen(RevokeCertificateScreen, { routes })
    await user.press(screen.getByRole('radio', { name: 'I no longer need it' }))
    await user.press(await findButton('Continue'))

    await enterPin(user, PIN)

    await screen.findByText('Certificate revoked')
    expect(api.findRequests('POST /certificate/revoke')[0]?.body).toEqual({
      reason: 'cessation_of_operation',
      pin: PIN,
    })
  })
})

describe('Contacts', () => {
  it('does not offer to remove the only confirmed contact', async () => {
    renderScreen(ContactsScreen)

    await screen.findByText('siti@example.com')

    expect(screen.queryByRole('button', { name: 'Remove siti@example.com' })).toBeNull()
  })

  it('removes a contact after the PIN', async () => {
    const me = buildMe({ contacts: buildMe().contacts.slice(0, 1) })
    const { user } = renderScreen(ContactsScreen, { routes: { 'POST /me/contacts/remove': me } })
    await user.press(await findButton(/^Remove \+62/))
    await user.press(await findButton('Remove'))

    await enterPin(user, PIN)

    await screen.findByText('siti@example.com')
    expect(screen.queryByText('Not confirmed')).toBeNull()
  })
})

describe('Devices', () => {
  it('signs another device out', async () => {
    const time = '2027-01-06T02:00:00Z'
    const device = {
      id: 'old',
      deviceName: 'Pixel 7',
      createdAt: time,
      lastSeenAt: time,
      isCurrent: false,
    }
    const routes = { 'GET /me/sessions': [device], 'DELETE /me/sessions/old': null }
    const { user, api } = renderScreen(DevicesScreen, { routes })

    await user.press(await findButton('Sign out Pixel 7'))
    await user.press(screen.getAllByText('Sign out').at(-1)!)

    await screen.findByText('Device signed out')
    expect(api.findRequests('DELETE /me/sessions/old')).toHaveLength(1)
  })
})

describe('Privacy', () => {
  it('saves the export as a JSON file', async () => {
    const { user, adapters } = renderScreen(PrivacyScreen)

    await user.press(await findButton(/Export my data/))

    await screen.findByText('Your data is saved')
    expect(adapters.sharing.save).toHaveBeenCalledWith(expect.anything(), 'application/json')
  })

  it('signs the device out once the account is deleted', async () => {
    const { user, dependencies } = renderScreen(DeleteAccountScreen, {
      routes: { 'POST /me/delete': null },
    })
    await user.press(await findButton('Delete account'))

    await enterPin(user, PIN)

    await waitFor(() => expect(dependencies.sessionStore.getState().token).toBeNull())
  })

  it('shows why the server refuses the deletion', async () => {
    const routes = {
      'POST /me/delete': createRefusal(409, 'last_owner', 'PT Kopi needs an owner.'),
    }
    const { user } = renderScreen(DeleteAccountScreen, { routes })
    await user.press(await findButton('Delete account'))

    await enterPin(user, PIN)

    expect(await screen.findByText('PT Kopi needs an owner.')).toBeOnTheScreen()
  })
})

describe('About', () => {
  const info = {
    operatorName: null,
    supportEmail: 'bantuan@absah.example',
    accreditations: [],
    version: '0.1.0',
  }

  it('claims no accreditation that the operator has not configured', async () => {
    renderScreen(AboutScreen, { routes: { 'GET /service-info': info } })

    await screen.findByText('bantuan@absah.example')

    expect(screen.queryByText(/accreditations/)).toBeNull()
  })

  it('lists the configured accreditations', async () => {
    const routes = { 'GET /service-info': { ...info, accreditations: ['ISO/IEC 27001'] } }
    renderScreen(AboutScreen, { routes })

    expect(await screen.findByText('ISO/IEC 27001')).toBeOnTheScreen()
  })
})
