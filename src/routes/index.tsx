import type { ReactElement } from 'react'

import { useSession } from '@/dependencies'

import { SignedInRoutes } from './SignedInRoutes'
import { SignedOutNavigator } from './SignedOutNavigator'

/** Chooses the navigator from the session. No screen navigates from one navigator to another. */
export function Routes(): ReactElement {
  const token = useSession((state) => state.token)
  return token === null ? <SignedOutNavigator /> : <SignedInRoutes key={token} token={token} />
}
