// A real SMTP server on a loopback port. It prints each mail that it accepts as one JSON line.
import { text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

const server = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, session, accept) {
    const recipients = session.envelope.rcptTo.map(recipient => recipient.address)
    console.log(JSON.stringify({ recipients, source: await text(stream) }))
    accept()
  },
})
server.listen(Number(process.argv[2]), '127.0.0.1', () => console.log('listening'))
