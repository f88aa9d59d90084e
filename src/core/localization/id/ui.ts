export const ui = {
  back: 'Kembali',
  cancel: 'Batal',
  close: 'Tutup',
  loading: 'Memuat',
  retry: 'Coba lagi',
  errorTitle: 'Gagal memuat',
  offlineTitle: 'Anda sedang offline',
  offlineMessage: 'Periksa koneksi Anda, lalu coba lagi.',
  stepProgress: '{{completedCount}} dari {{totalCount}} langkah selesai',
  tabWithBadge: '{{label}}, {{badge}} baru',
}
