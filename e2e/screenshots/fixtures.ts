import type { Locale } from '@/core/localization'

import { test as baseTest } from '../support'
import { AppDriver } from './AppDriver'

export const LONG_NAME = 'Raden Ayu Siti Nurhaliza Kusumawardhani Prawirodirdjo'
export const LONG_TITLE =
  'Adendum Kedua Perjanjian Kerja Sama Pengadaan dan Pemeliharaan Perangkat Jaringan 2027'
export const LONG_NOTE =
  'Tanggal pada halaman 2 salah. Mohon periksa juga nilai sewa pada pasal ketiga, ' +
  'yang berbeda dari surat penawaran tanggal 4 Januari.'

/** The end-to-end `test` with an `app` in the locale that the project is named for. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, provide, { project }) {
    await provide(new AppDriver(page, project.name as Locale))
    await page.unrouteAll({ behavior: 'ignoreErrors' })
  },
})
