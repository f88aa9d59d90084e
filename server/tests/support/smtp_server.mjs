// A real SMTP server on a loopback port. It prints each mail that it accepts as one JSON line.
// With a key and a certificate file after the port, it requires STARTTLS and a password.
import { readFileSync } from 'node:fs'
import { text } from 'node:stream/consumers'

import { SMTPServer } from 'smtp-server'

const [port, keyPath, certificatePath] = process.argv.slice(2)
const security = keyPath
  ? { key: readFileSync(keyPath), cert: readFileSync(certificatePath) }
  : { authOptional: true, disabledCommands: ['STARTTLS'] }

const server = new SMTPServer({
  ...security,
  disableReverseLookup: true,
  onAuth({ username, password }, _session, finish) {
    if (username === 'absah' && password === 'p@ss word') finish(null, { user: username })
    else finish(new Error('Wrong password'))
  },
  onRcptTo({ address }, _session, finish) {
    if (address !== 'stall@example.com') finish()
  },
  onData(stream, session, finish) {
    const recipients = session.envelope.rcptTo.map((recipient) => recipient.address)
    text(stream).then((source) => {
      console.log(JSON.stringify({ recipients, source }))
      finish()
    }, finish)
  },
})
server.on('error', (error) => {
  // Some tests kill a client in the middle of a mail, and one has it refuse the certificate.
  if (!['ECONNRESET', 'EPIPE', 'ERR_SSL_SSLV3_ALERT_BAD_CERTIFICATE'].includes(error.code))
    throw error
})
server.listen(Number(port), '127.0.0.1', () => console.log('listening'))
