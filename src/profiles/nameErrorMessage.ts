import { MAX_NAME_LENGTH, type NameError } from './childName';

export function getNameErrorMessage(error: NameError): string {
  switch (error.cause) {
    case 'empty':
      return 'Nama masih kosong. Ketik nama panggilan anak.';
    case 'digit':
      return 'Nama tidak boleh berisi angka.';
    case 'emoji':
      return 'Nama tidak boleh berisi emoji.';
    case 'otherScript':
      return 'Gunakan huruf Latin A–Z supaya anak bisa berlatih menulisnya.';
    case 'symbol':
      return `Tanda “${error.symbol}” tidak bisa dipakai. Yang boleh: titik, tanda hubung, dan apostrof.`;
    case 'noLetter':
      return 'Nama harus berisi paling sedikit satu huruf.';
    case 'tooLong':
      return `Nama terlalu panjang: ${error.characterCount} karakter, paling banyak ${MAX_NAME_LENGTH}.`;
  }
}
