// Starts the development server and Expo, and stops both when either exits.
import concurrently from 'concurrently'

// The development menu polls the server, so a line per request would bury Expo's output.
const LOG_FILTER = 'warn,absah_dev=info,absah_server::server=info'

const { result } = concurrently(
  [
    {
      command: 'cargo run --bin absah-dev',
      cwd: 'server',
      env: { RUST_LOG: process.env.RUST_LOG ?? LOG_FILTER },
    },
    {
      command: 'expo start dev --dev-client',
      env: { EXPO_PUBLIC_SERVER_PORT: process.env.PORT ?? '8080' },
    },
  ],
  // Raw output keeps Expo's QR code and key commands.
  { raw: true, killOthersOn: ['failure', 'success'] },
)

await result.catch(() => {
  process.exitCode = 1
})
