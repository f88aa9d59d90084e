import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'
import { useStore } from 'zustand'

import type { Dependencies } from '@/dependencies'
import { palettes } from '@/theme'

import { useSentMessagesQuery } from './developmentApi'
import { TestLoginDialog } from './TestLoginDialog'

const styles = StyleSheet.create({
  top: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  edge: { position: 'absolute', right: 0, top: '45%' },
  pill: {
    justifyContent: 'center',
    minHeight: 44,
    paddingHorizontal: 14,
    borderRadius: 22,
    backgroundColor: palettes.dark.warning,
  },
  tab: {
    paddingHorizontal: 3,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    borderRadius: 8,
  },
  label: { color: palettes.dark.onAccent, fontSize: 13, fontWeight: '700', textAlign: 'center' },
  tabLabel: { fontSize: 9 },
})

interface MenuProps {
  dependencies: Dependencies
  /** The height of the status bar. */
  topInset: number
}

function MenuButtons({ dependencies, topInset }: MenuProps): ReactElement {
  const isSignedIn = useStore(dependencies.sessionStore, (state) => state.token !== null)
  const [isOpen, setIsOpen] = useState(false)
  const messages = useSentMessagesQuery(dependencies.api.baseUrl).data
  const newestCode = messages && (messages.find(({ otp }) => otp)?.otp ?? null)
  // Undefined until the first response, whose code was sent before the app started.
  const [dismissedCode, setDismissedCode] = useState<string | null>()
  if (dismissedCode === undefined && newestCode !== undefined) setDismissedCode(newestCode)
  const code = newestCode === dismissedCode ? null : newestCode

  function copyCode(text: string): void {
    void dependencies.adapters.clipboard.writeText(text)
    setDismissedCode(text)
  }

  return (
    <>
      {(code || !isSignedIn) && (
        <View style={[styles.top, { top: topInset + (code ? 8 : 60) }]}>
          <Pressable
            role="button"
            style={styles.pill}
            onPress={() => (code ? copyCode(code) : setIsOpen(true))}
          >
            <Text style={styles.label}>{code ? `Code ${code} · Copy` : 'Test logins'}</Text>
          </Pressable>
        </View>
      )}
      <Pressable
        role="button"
        aria-label="Development menu"
        hitSlop={12}
        style={[styles.edge, styles.pill, styles.tab]}
        onPress={() => setIsOpen(true)}
      >
        <Text style={[styles.label, styles.tabLabel]}>{'D\nE\nV'}</Text>
      </Pressable>
      {isOpen && (
        <TestLoginDialog
          dependencies={dependencies}
          messages={messages ?? []}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}

/** Floats over the app, with the newest one-time code and the test logins. */
export function DevelopmentMenu(props: MenuProps): ReactElement {
  const [queryClient] = useState(() => new QueryClient())
  return (
    <QueryClientProvider client={queryClient}>
      <MenuButtons {...props} />
    </QueryClientProvider>
  )
}
