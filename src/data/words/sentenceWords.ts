import type { WordGroup } from '@/types/word';

/** The words that join nouns into sentences. `parseWordEntry` documents the notation. */
export const SENTENCE_WORD_GROUPS: readonly WordGroup[] = [
  { category: 'name', entries: 'Bu-di, É-do, Li-na, Ma-dé, Mi-mi, Qi-la?, Sa-ri' },
  {
    category: 'time',
    entries: `bé-sok, ha-ri, ke-ma-rin, ma-lam, pa-gi, si-ang, so-ré, Méi, Se-nin, Se-la-sa,
      Ra-bu, Ka-mis, Jum-at, Sab-tu, Ming-gu`,
  },
  {
    category: 'color',
    entries: 'a-bu~a-bu, bi-ru, hi-jau, hi-tam, jing-ga, ku-ning, mé-rah, pu-tih, u-ngu',
  },
  {
    category: 'number',
    entries: `nol, sa-tu, du-a, ti-ga, em-pat, li-ma, e-nam, tu-juh, de-la-pan, sem-bi-lan,
      se-pu-luh`,
  },
  {
    category: 'abstract',
    entries: `ang-ka, bu-nyi, ce-ri-ta, do-a, gam-bar, hu-ruf, ka-ta, la-gu, na-ma, na-ma-nya+,
      po-la, ra-sa, su-a-ra, ta-wa, war-na, war-na-ku+`,
  },
  {
    category: 'verb',
    entries: `a-da, am-bil, ba-ca, ba-gi, ba-ngun, ban-tu, ba-wa, be-li, be-ri, bi-sa, bu-ang,
      bu-at, bu-ka, ca-ri, co-ba, cu-ci, da-pat, da-tang, de-ngar, du-duk, hi-dup, hi-lang, hi-tung,
      i-kut, i-ngin, i-si, ja-di, ja-ga, ja-tuh, ju-al, ke-jar, ke-lu-ar, la-ri, lém-par, li-hat,
      lom-pat, lu-pa, ma-in, ma-ju, ma-kan, man-di, ma-sak, ma-suk, ma-u, min-ta, mi-num, mun-cul,
      na-ik, nya-la, nya-nyi/menyanyi, pa-kai, pang-gil, pe-gang, pe-luk, per-gi, pe-tik, pu-lang,
      pu-nya, sa-pa, sa-yang, se-nyum/senang, si-ram, su-ka, ta-nam, tang-kap, ta-nya, ta-ri, ta-ta,
      ten-dang, ter-bang, ti-ba, ti-dur, ting-gal, ti-up, to-long, tu-lis, tum-buh, tung-gu, tu-run,
      tu-tup`,
  },
  {
    category: 'verb',
    entries: `be-ker-ja+, be-la-jar+*, ber-ba-gi+, ber-do-a+, be-re-nang+, ber-ja-lan+,
      ber-ka-ta+, ber-la-ri+, ber-ma-in+, ber-nya-nyi+, ber-se-pé-da+, ber-te-mu+, di-ba-ca+,
      di-bu-ka+, di-ma-kan+, ja-lan~ja-lan, me-li-hat+, me-lom-pat+, me-ma-kai+, me-ma-sak+,
      mem-ba-ca+, mem-ban-tu+, mem-ba-wa+, mem-be-li+, mem-be-ri+, mem-bu-at+, mem-bu-ka+,
      me-na-nam+, me-na-ngis+, me-na-ri+, men-ca-ri+, men-cu-ci+, me-nen-dang+, meng-gam-bar+,
      me-nu-lis+, me-nya-nyi+, me-nya-pu+, me-nyi-ram+, ter-se-nyum+, ter-ta-wa+`,
  },
  {
    category: 'adjective',
    entries: `a-sam, a-sin, a-syik, ba-gus, ba-ik, ba-ku, ba-nyak, ba-ru, ba-sah, ba-si, ba-u,
      be-nar, be-ra-ni, be-rat, ber-sih, be-sar, bu-lat, can-tik, ce-pat, ce-rah, de-kat, di-ngin,
      é-nak, ge-lap, ge-li, gem-bi-ra, ha-ngat, ha-ti~ha-ti, ha-us, hé-bat, in-dah, ja-uh, ka-gét,
      ke-cil, ke-nyang, ke-ring, ko-song, ko-tor, ku-at, la-ma, lam-bat, la-par, la-yu, le-lah,
      le-zat, lu-cu, ma-lu, ma-nis, ma-rah, mu-da, nya-man, nya-ring, pa-nas, pan-dai, pan-jang,
      pe-das, pe-lan, pén-dék, pe-nuh, pin-tar, ra-jin, ra-mai, ra-pi, ren-dah, ri-ngan, sa-kit,
      sa-lah, se-dih, se-di-kit, se-gar, sé-hat, se-nang, se-pi, se-poi, se-ru, ta-kut, te-rang,
      ting-gi, tu-a, wa-ngi`,
  },
  {
    category: 'function',
    entries: `a-kan, a-khir, a-ku, am-boi, a-pa, a-tas, a-tau, a-yo, ba-wah, be-la-kang, be-lum,
      be-ra-pa, ber-sa-ma+, bo-léh, bu, bu-kan, da-lam, dan, da-ri, de-ngan, de-pan, di, di-a,
      du-lu, hai, ha-lo, héi, ho-ré, i-a, i-ni, i-tu, i-ya, ju-ga, ka-lau, ka-mi, ka-mu, ka-nan,
      ka-pan, ka-re-na, ke, ki-ni, ki-ri, ki-ta, la-gi, la-lu, lu-ar, ma-af, ma-na, ma-ri, ma-sih,
      me-nga-pa*, me-ré-ka, pa-da, pak, pun, sa-at, sa-ja, sa-ma, sam-pai, sam-ping, sa-na, sa-ngat,
      sa-ya, se-dang, se-ka-li, se-ka-rang, se-la-mat, se-le-sai, se-mu-a, si, si-a-pa, si-ni,
      si-tu, su-dah, ta-di, ta-pi, te-ri-ma ka-sih, te-ta-pi, ti-dak, un-tuk, wah, ya, yang`,
  },
];
