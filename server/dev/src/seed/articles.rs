//! The articles of the fictitious contracts, as `(title, text)`.

pub type Article = (&'static str, &'static str);

const AMENDMENT: Article = (
    "Perubahan",
    "Perubahan atas perjanjian ini hanya sah apabila dibuat secara tertulis dan ditandatangani \
     oleh para pihak. Perubahan tersebut merupakan bagian yang tidak terpisahkan dari perjanjian \
     ini.",
);
const FORCE_MAJEURE: Article = (
    "Keadaan Kahar",
    "Pihak yang terhalang melaksanakan kewajibannya karena bencana alam, kebakaran, huru-hara, \
     atau kebijakan pemerintah wajib memberitahukannya secara tertulis paling lambat 7 (tujuh) \
     hari sejak keadaan itu terjadi.",
);
const DISPUTES: Article = (
    "Penyelesaian Perselisihan",
    "Segala perselisihan yang timbul dari perjanjian ini diselesaikan secara musyawarah. Apabila \
     tidak tercapai mufakat dalam 30 (tiga puluh) hari, para pihak memilih domisili hukum di \
     Kepaniteraan Pengadilan Negeri Bandung.",
);

pub const LEASE: &[Article] = &[
    (
        "Objek Sewa",
        "Pihak Pertama menyewakan kepada Pihak Kedua sebuah bangunan dua lantai seluas 120 meter \
         persegi di Jalan Kenanga Contoh Nomor 18, Kota Bandung, berikut sambungan listrik dan \
         air bersih yang melekat padanya.",
    ),
    (
        "Jangka Waktu",
        "Sewa berlangsung selama 2 (dua) tahun sejak penyerahan kunci, dan dapat diperpanjang \
         dengan pemberitahuan tertulis paling lambat 3 (tiga) bulan sebelum masa sewa berakhir.",
    ),
    (
        "Harga dan Pembayaran",
        "Harga sewa adalah Rp85.000.000 (delapan puluh lima juta rupiah) per tahun, dibayar di \
         muka melalui transfer bank. Uang jaminan sebesar Rp10.000.000 dikembalikan pada akhir \
         masa sewa setelah dikurangi tunggakan, jika ada.",
    ),
    (
        "Pemeliharaan",
        "Pihak Kedua wajib memelihara bangunan dengan baik dan mengembalikannya dalam keadaan \
         semula pada akhir masa sewa, kecuali keausan yang wajar akibat pemakaian sehari-hari. \
         Kerusakan struktur menjadi tanggung jawab Pihak Pertama.",
    ),
    FORCE_MAJEURE,
    AMENDMENT,
    DISPUTES,
];

pub const SERVICES: &[Article] = &[
    (
        "Ruang Lingkup",
        "Pihak Kedua melaksanakan pekerjaan bagi Pihak Pertama sesuai dengan kerangka acuan kerja \
         yang telah disepakati, meliputi perencanaan, pelaksanaan, dan pelaporan hasil pekerjaan \
         pada setiap akhir bulan.",
    ),
    (
        "Nilai dan Pembayaran",
        "Nilai pekerjaan adalah Rp48.500.000 (empat puluh delapan juta lima ratus ribu rupiah), \
         sudah termasuk pajak. Pembayaran dilakukan dalam dua tahap: 40% pada saat pekerjaan \
         dimulai dan 60% setelah berita acara serah terima ditandatangani.",
    ),
    (
        "Jangka Waktu",
        "Pekerjaan diselesaikan dalam 90 (sembilan puluh) hari kalender. Keterlambatan dikenai \
         denda satu per seribu dari nilai pekerjaan untuk setiap hari, paling banyak 5% dari \
         nilai pekerjaan.",
    ),
    (
        "Hak atas Hasil Pekerjaan",
        "Seluruh hasil pekerjaan menjadi milik Pihak Pertama setelah pembayaran diterima penuh. \
         Pihak Kedua menjamin bahwa hasil pekerjaan tersebut tidak melanggar hak pihak lain.",
    ),
    FORCE_MAJEURE,
    AMENDMENT,
    DISPUTES,
];

pub const CONFIDENTIALITY: &[Article] = &[
    (
        "Informasi Rahasia",
        "Informasi rahasia adalah seluruh data usaha, keuangan, pelanggan, dan teknis yang \
         diungkapkan oleh satu pihak kepada pihak lainnya, baik secara lisan maupun tertulis.",
    ),
    (
        "Kewajiban",
        "Penerima informasi wajib menjaga kerahasiaannya selama 3 (tiga) tahun dan hanya \
         menggunakannya untuk menilai rencana kerja sama para pihak.",
    ),
    DISPUTES,
];
