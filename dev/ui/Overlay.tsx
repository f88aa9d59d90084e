import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { ThemeProvider } from '@/theme'
import { Card } from '@/ui'

// Tailwind scans only src/, so development UI lays itself out with style sheets.
const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    paddingVertical: 56,
  },
  dialog: { width: '100%', maxWidth: 420 },
})

/** A dialog over the whole app. */
export function Overlay({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <ThemeProvider colorScheme="dark">
        <ScrollView style={styles.backdrop} contentContainerStyle={styles.content}>
          <View role="dialog" aria-label={title} style={styles.dialog}>
            <Card title={title} className="gap-2">
              {children}
            </Card>
          </View>
        </ScrollView>
      </ThemeProvider>
    </View>
  )
}
