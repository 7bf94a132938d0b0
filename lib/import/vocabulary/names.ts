import { createVocabulary } from './terms';

export const NAME_TERMS = {
  honorific: createVocabulary({
    en: `mr, mrs, ms, miss, mx, mister, master, drs?, doctor, prof, professor, revd?, reverend, fr, father, pastor, rabbi,
      sir, dame, lord, lady, hon, honou?rable, judge, capt, captain, col, lt, sgt, maj`,
    de: 'herrn?, hr, frau, med, dipl ing, ing, pfarrer',
    fr: 'mme, mlle, monsieur, madame, mademoiselle, docteur, maitre, pr',
    es: 'sr, sra, sres, srta, senor, senora, senorita, dra, dna, lic, padre',
    pt: 'senhor, senhora, profa, doutora?',
  }),
  /** Precedes a first name, and is kept: "Aunt Mary". */
  relative: createVocabulary({
    en: 'aunt(ie|y)?, uncle, cousin, grand(ma|pa|ad|mother|father), gran(ny)?, nana, baby',
    de: 'tante, onkel, om[ai], op[ai], cousine',
    fr: 'oncle, tonton, tata, mamie, papi',
    es: 'ti[oa], abuel[oa], prim[oa]',
    pt: '(vo|a)vo',
  }),
  /** Kept after the last name. */
  generation: createVocabulary({ en: 'jr, sr, jnr, snr, ii, iii, iv', pt: 'filho, neto, junior' }),
  degree: createVocabulary({ en: 'phd, ph d, md, m d, dds, esq, cpa, mba, obe, mbe' }),
  /** Starts a last name, unless it is the first word of a full name. */
  particle: createVocabulary({
    en: 'st, saint, mac, mc',
    de: 'von, vom, zu, zum, zur',
    fr: 'de, du, des, le, la',
    es: 'del, las, los, san',
    pt: 'da, das, do, dos',
    other: 'van, der, den, ten, ter, te, di, della, al, el, bin, binti?, ibn',
  }),
  /** The second part of a compound first name, such as Mary Anne or María del Carmen. */
  secondGivenName: createVocabulary({
    en: 'anne?, beth, jane, jo, kate, lou, louise, lynn, mae, sue, ellen',
    de: 'lena, sophie, heinz',
    fr: 'marie, claire, pierre',
    es: `maria, jose, luisa?, carlos, pablo, manuel, antonio, angel, miguel, javier, jesus, ignacio, isabel, elena, teresa, belen,
      fernanda, sofia, lucia, laura, cristina, alberto, andres, david, diego, del (carmen|pilar|mar|rosario), de los angeles`,
    pt: 'pedro, paul[oa], eduard[oa], clara, beatriz, carolina, julia, luiza?, henrique, felipe, gabriel, vi[c]?tor, de (fatima|lourdes), da (graca|conceicao), do (carmo|ceu)',
    other: 'grazia, luca',
  }),
  unnamedGuest: createVocabulary({
    en: '(a |invited |unnamed |unknown |additional )?guest( \\d+)?, .+ s (guest|plus (one|1)|date|partner), plus ?(one|1), date, partner, spouse, wife, husband, girlfriend, boyfriend, tb[acd]',
    de: 'gast, begleitung, begleitperson, partnerin, plus eins',
    fr: 'invite( ?e)?, accompagnant( ?e)?, conjoint( ?e)?, plus un',
    es: 'acompanante, invitad[oa], pareja, espos[oa], mas uno',
    pt: 'acompanhante, convidad[oa], mais um',
  }),
  household: createVocabulary({
    en: 'family, household, kids, children, guests, friends, ^the',
    de: 'familie, ^fam, kindern?',
    fr: 'famille, enfants',
    es: 'familia, hijos',
    pt: 'filhos',
  }),
} as const;

/** Joins two people in one cell. */
export const CONJUNCTION_PATTERN = /\s*&\s*|,? (?:and|und|u\.|et|mit|with|avec|\+|\/) /i;

/** Joins two people, or the two last names of one: "Ortega y Gasset". */
export const IBERIAN_CONJUNCTIONS = ['y', 'e'];

/** Honorifics that equal a name or an initial without their accent or period. */
export const EXACT_HONORIFICS = ['M.', 'Doña'];
