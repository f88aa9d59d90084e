// A real SMTP server on a loopback port. It prints each mail that it accepts as one JSON line.
import { text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

const server = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onData(stream, session, finish) {
    const recipients = session.envelope.rcptTo.map((recipient) => recipient.address)
    text(stream).then((source) => {
      console.log(JSON.stringify({ recipients, source }))
      finish()
    }, finish)
  },
})
server.on('error', (error) => {
  // Some tests kill a client in the middle of a mail.
  if (!['ECONNRESET', 'EPIPE'].includes(error.code)) throw error
})
server.listen(Number(process.argv[2]), '127.0.0.1', () => console.log('listening'))
