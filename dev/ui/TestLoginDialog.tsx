import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import type { Dependencies } from '@/dependencies'
import { getRecipientColor } from '@/theme'
import { Avatar, Banner, Button, Divider, ListRow, Text } from '@/ui'

import {
  createSession,
  type SentMessage,
  type TestLogin,
  useTestLoginsQuery,
} from './developmentApi'
import { Overlay } from './Overlay'

const SHOWN_MESSAGE_COUNT = 2

interface TestLoginDialogProps {
  dependencies: Dependencies
  messages: SentMessage[]
  onClose: () => void
}

export function TestLoginDialog({
  dependencies,
  messages,
  onClose,
}: TestLoginDialogProps): ReactElement {
  const { api, offlinePin, sessionStore } = dependencies
  const logins = useTestLoginsQuery(api.baseUrl).data
  const signIn = useMutation({
    async mutationFn({ contact, pin }: TestLogin) {
      sessionStore.getState().signIn(await createSession(api.baseUrl, contact))
      offlinePin.save(pin)
    },
    onSuccess: onClose,
  })

  return (
    <Overlay title="Test logins">
      {!logins && (
        <Banner
          tone="warning"
          message={`Waiting for the server at ${api.baseUrl}. Its first start compiles for several minutes.`}
        />
      )}
      {signIn.error && <Banner tone="danger" message={signIn.error.message} />}
      {logins?.map((login, index) => (
        <ListRow
          key={login.contact}
          title={login.name}
          description={`${login.contact} · PIN\u00A0${login.pin}`}
          leading={<Avatar name={login.name} color={getRecipientColor(index)} />}
          onPress={() => signIn.mutate(login)}
        />
      ))}
      <Button label="Close" variant="secondary" size="medium" onPress={onClose} />
      <Divider />
      {messages.slice(0, SHOWN_MESSAGE_COUNT).map(({ contact, body }, index) => (
        <Text key={index} variant="caption" color="muted" selectable>
          {`To ${contact}: ${body}`}
        </Text>
      ))}
    </Overlay>
  )
}
