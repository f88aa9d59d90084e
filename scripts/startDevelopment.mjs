// Starts the development server and Expo, and stops both when either exits.
import concurrently from 'concurrently'

const { result } = concurrently(
  [
    { command: 'cargo run --bin absah-dev', cwd: 'server' },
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
