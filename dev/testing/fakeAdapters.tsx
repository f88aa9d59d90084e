import { useEffect } from 'react'
import { View } from 'react-native'

import type { Adapters } from '@/adapters'
import type { CameraPreviewProps } from '@/adapters/camera'
import { DownloadError, type LocalFile } from '@/adapters/files'
import type { PdfPageProps } from '@/adapters/pdfPage'
import { createMemoryStorage } from '@/adapters/storage'
import type { AppVisibility, Socket } from '@/adapters/system'

import type { FakeApi } from './FakeApi'

/** What the fake files adapter computes for every file. */
export const FAKE_SHA256 = 'a'.repeat(64)

function createEventSource<Value>() {
  const listeners = new Set<(value: Value) => void>()
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  }
}

/** Creates a mock that has the type of `implementation`'s place in `Adapters`. */
function mockMethod<Arguments extends unknown[], Result>(
  implementation: (...parameters: Arguments) => Result,
) {
  return jest.fn(implementation)
}

function FakeCameraPreview({ facing, onReady }: CameraPreviewProps) {
  useEffect(() => onReady({ capture: async () => `file:///${facing}.jpg` }), [facing, onReady])
  return <View testID="camera-preview" />
}

function FakePdfPage({ pageNumber }: PdfPageProps) {
  return <View testID={`pdf-page-${pageNumber}`} />
}

function createFakeFiles(api: FakeApi): jest.Mocked<Adapters['files']> {
  const cache = new Map<string, LocalFile>()
  return {
    pickPdf: jest.fn().mockResolvedValue({
      uri: 'file:///picked.pdf',
      name: 'contract.pdf',
      sizeBytes: 2048,
    }),
    computeSha256: jest.fn().mockResolvedValue(FAKE_SHA256),
    appendToForm: mockMethod(async (form, part) => form.append(part.partName, part.uri)),
    download: mockMethod(async ({ cacheKey, fileName }) => {
      if (!api.isReachable) throw new DownloadError(null)
      const file = { uri: `file:///cache/${cacheKey}`, name: fileName, sizeBytes: 2048 }
      cache.set(cacheKey, file)
      return file
    }),
    findCached: mockMethod((cacheKey) => cache.get(cacheKey) ?? null),
    removeCached: mockMethod((cacheKey): void => void cache.delete(cacheKey)),
    removeTemporary: jest.fn(),
    removeAll: mockMethod(() => cache.clear()),
  }
}

/**
 * Creates adapters whose methods are Jest mocks. `emit` on `appState`, `connectivity` and `links`
 * raises the device's event.
 */
export function createFakeAdapters(api: FakeApi) {
  let uuidCount = 0
  return {
    appState: {
      ...createEventSource<AppVisibility>(),
      preventSnapshots: jest.fn().mockResolvedValue(undefined),
    },
    biometrics: {
      getAvailability: jest.fn().mockResolvedValue('available'),
      authenticate: jest.fn().mockResolvedValue(true),
      saveSecret: jest.fn().mockResolvedValue(undefined),
      readSecret: jest.fn().mockResolvedValue({ status: 'released', secret: 'device-secret' }),
      removeSecret: jest.fn().mockResolvedValue(undefined),
    },
    camera: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      Preview: FakeCameraPreview,
    },
    clipboard: {
      readText: jest.fn().mockResolvedValue(''),
      writeText: jest.fn().mockResolvedValue(undefined),
    },
    connectivity: createEventSource<boolean>(),
    device: {
      getName: () => 'Test phone',
      getLanguageCode: () => 'en',
      getTimeZone: () => 'Asia/Jakarta',
      createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
    },
    files: createFakeFiles(api),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    links: {
      ...createEventSource<string>(),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    location: { getCoordinates: jest.fn().mockResolvedValue(null) },
    mailComposer: { compose: jest.fn().mockResolvedValue(true) },
    network: {
      httpTransport: api.transport,
      openSocket: mockMethod((_url: string, _protocols: string[]): Socket => ({
        onopen: null,
        onmessage: null,
        onclose: null,
        close: jest.fn(),
      })),
    },
    PdfPage: FakePdfPage,
    sharing: {
      share: jest.fn().mockResolvedValue(undefined),
      save: jest.fn().mockResolvedValue(true),
    },
    secureStorage: createMemoryStorage(),
    pinStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    preferenceStorage: createMemoryStorage(),
  } satisfies Adapters
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>
