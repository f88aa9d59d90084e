// Terminates TLS for the tests' PostgreSQL server, and closes a connection that does not ask for it.
// It prints its loopback port.
import { Buffer } from 'node:buffer'
import { readFileSync } from 'node:fs'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'
import { TLSSocket } from 'node:tls'

const SSL_REQUEST = Buffer.from('0000000804d2162f', 'hex')

const [host, port, keyPath, certificatePath] = process.argv.slice(2)
const options = { isServer: true, key: readFileSync(keyPath), cert: readFileSync(certificatePath) }

const server = createServer((socket) => {
  socket.once('data', (request) => {
    if (!request.equals(SSL_REQUEST)) return socket.destroy()
    socket.write('S')
    const client = new TLSSocket(socket, options)
    pipeline(client, connect(Number(port), host), client, () => client.destroy())
  })
})
server.listen(0, '127.0.0.1', () => console.log(server.address().port))
