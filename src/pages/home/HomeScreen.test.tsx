import { buildCertificate, buildMe, PERSONAL_ACCOUNT_ID } from '@dev/testing/builders'
import { buildDocumentList, buildDocumentSummary } from '@dev/testing/documentBuilders'
import { createRefusal, type FakeRequest, type FakeResponse } from '@dev/testing/FakeApi'
import { renderScreen } from '@dev/testing/renderScreen'
import type { TestOptions } from '@dev/testing/testDependencies'
import { FlashList } from '@shopify/flash-list'
import { act, screen, waitFor } from '@testing-library/react-native'

import { HomeScreen } from './HomeScreen'

const lease = buildDocumentSummary({ id: 'lease', title: 'Lease' })
const invoice = buildDocumentSummary({ id: 'invoice', title: 'Invoice' })
const policy = buildDocumentSummary({
  id: 'policy',
  title: 'Policy',
  displayStatus: 'your_turn_to_review',
})

function buildLeases(documentCount: number) {
  return Array.from({ length: documentCount }, (_, index) => ({ ...lease, id: `lease-${index}` }))
}

function renderHome(list: FakeResponse, options: TestOptions = {}) {
  return renderScreen(HomeScreen, { ...options, routes: { 'GET /documents': list } })
}

const findButton = (name: string | RegExp) => screen.findByRole('button', { name })

describe('the list', () => {
  it('shows the title, sender and progress of a document', async () => {
    renderHome(buildDocumentList([{ ...lease, completedStepCount: 2, totalStepCount: 3 }]))

    expect(await findButton('Lease')).toHaveTextContent(/Budi Santoso.*Your turn to sign2\/3/)
  })

  it('shows the time of the last update of a document', async () => {
    const updatedAt = new Date(Date.now() - 12 * 60_000).toISOString()

    renderHome(buildDocumentList([{ ...lease, updatedAt }]))

    expect(await findButton('Lease')).toHaveTextContent(/12 min ago/)
  })

  it('shows the count of each filter', async () => {
    renderHome(buildDocumentList([lease], { needAction: 1, waiting: 7 }))

    await findButton('Lease')

    expect(screen.getByRole('tab', { name: 'Waiting for others' })).toHaveTextContent(/7$/)
  })

  it('shows a new document after a pull to refresh', async () => {
    const { api } = renderHome(() => buildDocumentList([invoice]))
    await findButton('Invoice')
    api.setRoute('GET /documents', buildDocumentList([lease, invoice]))

    await act(async () => screen.UNSAFE_getByType(FlashList).props.refreshControl.props.onRefresh())

    expect(await findButton('Lease')).toBeOnTheScreen()
  })

  it('loads the chosen filter', async () => {
    const { user } = renderHome(({ query }: FakeRequest) =>
      buildDocumentList([query.filter === 'completed' ? invoice : lease]),
    )

    await user.press(await screen.findByRole('tab', { name: 'Completed' }))

    expect(await findButton('Invoice')).toBeOnTheScreen()
    expect(screen.queryByText('Lease')).toBeNull()
  })

  it('appends the next page when the end is reached', async () => {
    renderHome(({ query }: FakeRequest) =>
      query.cursor === 'page-2'
        ? buildDocumentList([invoice])
        : { ...buildDocumentList([lease]), nextCursor: 'page-2' },
    )

    expect(await findButton('Invoice')).toBeOnTheScreen()
    expect(screen.getByText('Lease')).toBeOnTheScreen()
  })

  it('refetches only the first page once the user has scrolled back to the start', async () => {
    const { api, dependencies } = renderHome(({ query }: FakeRequest) =>
      query.cursor === 'page-2'
        ? buildDocumentList([invoice])
        : { ...buildDocumentList(buildLeases(50)), nextCursor: 'page-2' },
    )
    await screen.findAllByText('Lease')
    await act(async () => screen.UNSAFE_getByType(FlashList).props.onEndReached())
    await waitFor(() => expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(51))

    await act(async () => screen.UNSAFE_getByType(FlashList).props.onStartReached())
    api.requests.length = 0
    await act(() => dependencies.queryClient.refetchQueries({ type: 'active' }))

    expect(api.findRequests('GET /documents')).toHaveLength(1)
  })

  it('mounts only the cards near the viewport, of 1,000 documents', async () => {
    renderHome(buildDocumentList(buildLeases(1000)))

    // The test viewport has room for 20 cards.
    expect((await screen.findAllByText('Lease')).length).toBeLessThan(30)
  })

  it('opens the details of a document', async () => {
    const { user, getCurrentRoute } = renderHome(buildDocumentList([lease]))

    await user.press(await findButton('Lease'))

    expect(getCurrentRoute()).toEqual({ name: 'DocumentDetail', params: { documentId: 'lease' } })
  })

  it.each([
    [0, 'Recipients'],
    [2, 'PlaceFields'],
  ])('resumes a draft with %i recipients at %s', async (totalStepCount, expectedRouteName) => {
    const { user, getCurrentRoute } = renderHome(
      buildDocumentList([{ ...lease, state: 'draft', displayStatus: 'draft', totalStepCount }]),
    )

    await user.press(await findButton('Lease'))

    expect(getCurrentRoute().name).toBe(expectedRouteName)
  })

  it('loads again after a failure', async () => {
    const { user, api } = renderHome(createRefusal(503, 'server_busy', 'The server is busy.'))
    await screen.findByText('The server is busy.')
    api.setRoute('GET /documents', buildDocumentList([lease]))

    await user.press(await findButton('Try again'))

    expect(await findButton('Lease')).toBeOnTheScreen()
  })

  it('stays readable offline, marked with its time', async () => {
    const { setOnline } = renderHome(buildDocumentList([lease]))
    await findButton('Lease')

    act(() => setOnline(false))

    expect(
      screen.getByText(/^Offline\. Showing the copy from .*\d\d:\d\d WIB\.$/),
    ).toBeOnTheScreen()
    expect(screen.getByText('Lease')).toBeOnTheScreen()
  })
})

describe('an empty list', () => {
  it('offers the first document to an account without any', async () => {
    const { user, getCurrentRoute } = renderHome(buildDocumentList([]))

    await user.press(await findButton('Create your first document'))

    expect(getCurrentRoute().name).toBe('NewDocument')
  })

  it('leads to a filter that has documents', async () => {
    const { user } = renderHome(({ query }: FakeRequest) =>
      buildDocumentList(query.filter === 'completed' ? [lease] : [], { completed: 1 }),
    )

    await user.press(await findButton('See “Completed”'))

    expect(await findButton('Lease')).toBeOnTheScreen()
  })
})

describe('search', () => {
  it('searches the whole account, without a filter', async () => {
    const { user, api } = renderHome(({ query }: FakeRequest) =>
      buildDocumentList(query.query === 'inv' ? [invoice] : [lease]),
    )
    await user.press(await findButton('Search documents'))

    await user.paste(screen.getByPlaceholderText('Title or person'), ' inv ')

    expect(await findButton('Invoice')).toBeOnTheScreen()
    expect(api.findRequests('GET /documents').at(-1)?.query).toEqual({
      accountId: PERSONAL_ACCOUNT_ID,
      query: 'inv',
    })
  })

  it('names the text that matched nothing', async () => {
    const { user } = renderHome(buildDocumentList([], { completed: 1 }))
    await user.press(await findButton('Search documents'))

    await user.paste(screen.getByPlaceholderText('Title or person'), '<b>100%')

    expect(await screen.findByText(/matches “<b>100%”/)).toBeOnTheScreen()
  })
})

describe('the identity banner', () => {
  it('links an unverified user to Identity Capture', async () => {
    const me = buildMe({ kycStatus: 'none', certificate: null })
    const { user, getCurrentRoute } = renderHome(buildDocumentList([]), { me })

    await user.press(await findButton('Verify now'))

    expect(getCurrentRoute().name).toBe('IdentityCapture')
  })

  it.each([
    ['active', 'Your certificate expires on 4 Nov 2027'],
    ['expired', 'Your certificate has expired'],
    ['revoked', 'Your certificate was revoked'],
  ] as const)('offers to renew a renewable %s certificate', async (state, expectedTitle) => {
    const me = buildMe({ certificate: buildCertificate({ state, isRenewable: true }) })
    renderHome(buildDocumentList([lease]), { me })

    await findButton('Lease')

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Renew certificate' })).toBeOnTheScreen()
  })
})

describe('selection for bulk signing', () => {
  it('selects only the documents that wait for a signature', async () => {
    const { user, getCurrentRoute } = renderHome(buildDocumentList([lease, policy, invoice]))
    await user.press(await findButton('Select documents to sign together'))

    await user.press(await findButton('Select all'))
    await user.press(await findButton('Sign 2 documents'))

    expect(getCurrentRoute()).toEqual({
      name: 'BulkSign',
      params: { documentIds: ['lease', 'invoice'] },
    })
  })

  it('starts with the document that was held', async () => {
    const { user } = renderHome(buildDocumentList([lease, invoice]))

    await user.longPress(await findButton('Invoice'))

    expect(await screen.findByRole('checkbox', { name: 'Invoice' })).toBeChecked()
    expect(screen.getByRole('checkbox', { name: 'Lease' })).not.toBeChecked()
  })

  it('needs a connection to sign', async () => {
    const { user, setOnline } = renderHome(buildDocumentList([lease, invoice]))
    await user.longPress(await findButton('Invoice'))

    act(() => setOnline(false))

    expect(await findButton('Sign 1 document')).toBeDisabled()
    expect(screen.getByText('Needs connection')).toBeOnTheScreen()
  })
})
