import { createVocabulary } from './terms';

export const HEADER_TERMS = {
  /** Words that do not change which name a header denotes. */
  filler: createVocabulary({
    en: 'what, is, are, your, the, of, s, please, enter, optional, required, if, any, applicable, known, so, yes, his, their, and, primary, main, legal, title',
    de: 'wie, ist, lautet, deine?, ihre?, euer, des, der, und, n, in',
    fr: 'quel, est, votre, vos, ton, de, du, l, la, d, et',
    es: 'cual, es, tus?, su, del, y',
    pt: 'qual, o, a, e, seu, dos?, da',
    other: '\\d+, i, и',
  }),
  guest: createVocabulary({
    en: `guest list, guests?, attendees?, invitees?, participants?, persons?, people, contact, who, couple, recipient, addressee,
      registrant, delegate, supporter, donor, constituent, member, employee, student, customer, client`,
    de: 'gasteliste, gaste?s?, teilnehmer(in)?, personen, wer, mitarbeiter(in)?, mitglied, ansprechpartner(in)?',
    fr: 'invitee?s?, convives?, personnes?, qui, salariee?, collaborateur, membre, adherente?',
    es: 'invitad[oa]s?, asistentes?, personas?, quien, emplead[oa], soci[oa], alumn[oa], contacto',
    pt: 'convidad[oa]s?, participantes?, pessoas?, quem, funcionari[oa], colaboradora?, alun[oa], contato',
  }),
  /** A first, last or full name, depending on the other columns. */
  name: createVocabulary({
    en: 'names?',
    de: 'namen, heisst( ihr)?, heissen sie',
    fr: 'noms?',
    es: 'nombres?, como te llamas',
    pt: 'nomes?',
    other: 'naam, namn, navn, nimi, nev',
  }),
  firstName: createVocabulary({
    en: 'first, firstname, fname, given, givenname, forenames?, christian name',
    de: 'vornamen?',
    fr: 'prenoms?',
    es: 'pila, primer nombre',
    pt: 'primeiro nome, proprio',
    other:
      'voornaam, imie, (krestni )?jmeno, keresztnev, fornamn, fornavn, etunimi, ^adi?(?= soyad|$), имя, ім я, ^名$',
  }),
  lastName: createVocabulary({
    en: 'last, lastname, lname, surnames?, family ?name, second name',
    de: 'nachnamen?, familienname, zuname',
    fr: 'nom famille',
    es: '((primer|segundo) )?apellidos?( [pm]aterno)?',
    pt: 'sobrenomes?, apelidos?, ultimo nome',
    other: `achternaam, tussenvoegsels?, cognome, nazwisko, prijmeni, vezeteknev, efterna[mv]n, etternavn, sukunimi, soyadi?,
      фамилия, прізвище, 姓`,
  }),
  fullName: createVocabulary({
    en: 'full, fullname, display, (on )?(envelope|invitation|place card)',
    de: 'vollstandiger, voller, vor',
    fr: 'complet',
    es: 'completos?',
    pt: 'no convite',
    other: 'nominativo, фио, 氏名, 名前, 姓名',
  }),
  firstThenLast: createVocabulary({
    en: '(first|forename)( name)? (last|surname)',
    de: 'vorname (nach)?name',
    // "Nom et prénom" is an idiom that implies no order.
    fr: 'prenoms? noms?, noms? prenoms?',
    es: 'nombres? apellidos?',
    pt: 'nome (sobrenome|apelido)',
    other: 'nome cognome, adi? soyadi?, imie nazwisko, jmeno prijmeni, имя фамилия',
  }),
  lastThenFirst: createVocabulary({
    en: '(last|surname)( name)?( and)? (first|forename)',
    de: '(nach)?name( und)? vorname',
    fr: 'noms? prenoms?',
    es: 'apellidos?( y)? nombres?',
    pt: '(sobrenome|apelido)( e)? nome',
    other: 'cognome( e)? nome, nazwisko( i)? imie, prijmeni( a)? jmeno, фамилия( и)? имя, фио',
  }),
  /** Headers in the languages whose full names usually end in two last names. */
  iberian: createVocabulary({
    es: 'nombres?, apellidos?, invitad[oa]s?, llamas',
    pt: 'nomes?, convidad[oa]s?',
  }),
  /** Joined to the main last-name column, in column order. */
  lastNamePart: createVocabulary({
    es: 'segundo apellido, apellido (materno|2), 2 apellido',
    other: 'tussenvoegsels?',
  }),
  partner: createVocabulary({
    en: 'partners?, spouse, wife, husband, significant other, (guest|person|adult|name) [2-9], second guest, ^her',
    de: 'partnerin, partners, ehepartners?',
    fr: 'conjointe?, partenaire, epouse, epoux',
    es: 'pareja, conyuge, espos[oa]',
    pt: 'conjuge, parceir[oa], companheir[oa]',
  }),
  child: createVocabulary({
    en: 'child, children, kids?',
    de: 'kind, kinder, kindes',
    fr: 'enfants?',
    es: 'nin[oa]s?, hij[oa]s?',
    pt: 'criancas?, filh[oa]s?',
  }),
  adult: createVocabulary({ en: 'adults', de: 'erwachsenen?', fr: 'adultes', es: 'adultos' }),
  plusOne: createVocabulary({
    en: 'plus ?(ones?|1s?), (additional|extra) guests?, bring(ing)? (a guest|a date|someone|anyone), guests? allowed, companions?',
    de: 'begleitung(en)?, begleitperson(en)?, begleiter, plus eins',
    fr: 'accompagnante?s?, accompagnateurs?, accompagnee?, plus un',
    es: 'acompanantes?, acompanad[oa], mas uno',
    pt: 'acompanhantes?, acompanhad[oa], mais um',
  }),
  /** Everyone on a reply form, once the filler and guest terms are removed. */
  nameList: createVocabulary({
    en: 'names? ((all|other|everyone|those) )?(attending|coming|in (party|group))',
  }),
  /** A plus-one when another column holds the name. */
  companionGuest: createVocabulary({ en: 'guests?, names', de: 'gast' }),
  /** Qualifies a companion's name column when an earlier column holds the guest's own name. */
  companionName: createVocabulary({ en: 'guests?', de: 'gast(es)?' }),
  /** In a ticketing report everyone has a row, and "Guest" marks a complimentary ticket. */
  ticket: createVocabulary({ en: 'ticket' }),
  numberSign: createVocabulary({
    en: 'number, no, num, id, code',
    de: 'nummer, nr',
    fr: 'numero, n',
  }),
  count: createVocabulary({
    en: 'size, count, headcount, how many, number, no, num, total',
    de: 'anzahl, anz, wie vielen?',
    fr: 'nombre, nb, nbre, combien',
    es: 'numero, n, cantidad, cuant[oa]s',
    pt: 'quantidade, qtde?, quant[oa]s',
  }),
  /** A party size when the column holds small integers. */
  partySize: createVocabulary({
    en: '(party|group|household|family) (size|count), in (your )?(party|group|household), size of party, head ?count, guest count, guests, attendees, people, persons, pax, seats, covers',
    de: 'personen(an)?zahl, personen, pers, gaste, platze',
    fr: 'personnes, invites, couverts, places, convives',
    es: 'personas, invitados, asistentes, pases, cupos, plazas, comensales',
    pt: 'pessoas, convidados, lugares',
  }),
  party: createVocabulary({
    en: 'party, household, group, family',
    de: 'gruppe, haushalt, familie',
    fr: 'groupe, foyer, famille',
    es: 'grupo, familia, hogar',
    pt: 'agregado, nome do convite',
  }),
  /** The party when no column names a household or group. */
  company: createVocabulary({
    en: 'company, organi[sz]ation, employer, firm, business, account name, institution, affiliation, (table )?sponsor, table host',
    de: 'firma, firmenname, unternehmen, verein',
    fr: 'societe, entreprise, organisme',
    es: 'empresa, organizacion, entidad',
    pt: 'organizacao, instituicao',
  }),
  /** Columns of an address book, where a company is an employer and not a group of guests. */
  addressBook: createVocabulary({
    en: 'birthday, nickname, fax, phonetic, yomi',
    de: 'geburtstag, spitzname',
    fr: 'anniversaire, surnom',
    es: 'cumpleanos, apodo',
    pt: 'aniversario',
  }),
  /** Heads one of several columns of names. */
  guestGroup: createVocabulary({
    en: '(bride|groom)( s)?, (\\w+ s|bride|groom) (side|family|friends|guests|list), family, friends, work, colleagues, coworkers, neighbou?rs',
    de: '((familie|freunde|gaste) )?(braut|brautigam), familie, freunde, kollegen, arbeit',
    fr: '((cote|famille|amis) )?mariee?, famille, amis, collegues, travail',
    es: '((familia|amigos|invitados) )?novi[oa], familia, amigos, trabajo',
    pt: '((familia|amigos|convidados) )?(d[oa] )?noiv[oa], trabalho',
  }),
  /** Preferred to a wider group among several party columns. */
  household: createVocabulary({
    en: 'party, household, family',
    de: 'haushalt, familie',
    fr: 'foyer, famille',
    es: 'familia, hogar',
  }),
  tags: createVocabulary({
    en: `tags?, labels, category, categories, group membership, meals?, menu, entree, starter, appetizer,
      mains?( course)?$, dessert, food, dish, dinner (choice|selection|option), diets?, dietary, allerg\\w+,
      intoleran\\w+, restrictions?, special (needs|requirements), accessibility, languages?`,
    de: 'essen\\w*, menu\\w+, hauptgang, hauptgericht, vorspeise, ernahrung\\w*, unvertraglichkeit(en)?, kategorien?, sprachen?',
    fr: 'repas, plat, regimes?, alimentaires?, etiquettes?, langues?',
    es: 'comida, plato, dieta, alergias?, alergenos, restricciones, alimentarias?, etiquetas?, categorias?, idiomas?',
    pt: 'refeicao, prato, ementa, cardapio, restric(ao|oes), alimentar(es)?',
    other: 'intolleranze, dieet\\w*',
  }),
  /** A tag named after the column, for the rows that answer yes. */
  flag: createVocabulary({
    en: 'vegan, vegetarian, pescatarian, gluten, dairy, halal, kosher, wheelchair, high ?chair, vip, beef, chicken, fish, (wedding|bridal) party',
    de: 'vegetarisch, vegetarier, glutenfrei, laktosefrei, rollstuhl, hochstuhl',
    fr: 'vegetarien, vegetalien, lactose, fauteuil roulant',
    es: 'vegetarian[oa], vegan[oa], celiac[oa], silla de ruedas, trona',
    pt: 'cadeirante, cadeira de rodas',
  }),
  rsvp: createVocabulary({
    en: 'rsvps?, r s v p, rsvped, attend, attending, attendance, coming, going, join(ing)?, make it, be there, status, response, reply, confirmed, confirmation, accepted',
    de: 'zusagen?, zugesagt, teilnahme, teil, teilnehmen, kommt, kommst, kommen, dabei, antwort, ruckmeldung',
    fr: 'presence, presente?s?, reponse, confirmee?, statut, participation, vient, viendrez',
    es: 'confirmacion, confirmad[oa]s?, confirmas?, asistencia, asiste, asistiras?, vienes?, vendras, respuesta, estado',
    pt: 'confirmacao, confirmou, presenca, comparecera?, vai, resposta, situacao',
    other: 'conferma(to)?, presenza, aanwezig',
  }),
  /** A yes or no says whether a reply arrived, and not what it was. */
  receipt: createVocabulary({
    en: 'received, rec d, returned',
    de: 'erhalten, eingegangen',
    fr: 'recue?',
    es: 'recibida',
    pt: 'recebida',
  }),
  /** A tick means that the guest attends. */
  accepted: createVocabulary({ en: 'yes', de: 'ja', fr: 'oui', es: 'si', pt: 'sim' }),
  /** A tick means that the guest declined. */
  declined: createVocabulary({
    en: 'declined?, declines, regrets?, (not|can t|cannot|unable to) (attend(ing)?|coming|come|going)',
    de: 'absagen?, abgesagt, kommt nicht',
    fr: 'absente?s?, excusee?s?, refus',
    es: 'no (asiste|viene), rechazad[oa]',
    pt: 'nao vai, recusad[oa]',
  }),
  /** The least specific RSVP headers. */
  status: createVocabulary({ en: 'status', fr: 'statut', es: 'estado', pt: 'situacao' }),
  /** Preferred among several RSVP columns. */
  seatedEvent: createVocabulary({
    en: 'reception, wedding, dinner, banquet',
    de: 'feier, hochzeit',
    fr: 'diner, repas',
    es: 'banquete, cena, boda, recepcion',
    pt: 'jantar, festa, recepcao',
  }),
  sideEvent: createVocabulary({
    en: 'rehearsal, brunch, welcome, ceremony, shower',
    de: 'polterabend, standesamt, trauung',
    fr: 'mairie, ceremonie',
    es: 'ceremonia, preboda',
    pt: 'cerimonia',
  }),
  notes: createVocabulary({
    en: 'notes?, comments?, remarks?, message, memo, anything else, special requests?',
    de: 'bemerkung(en)?, anmerkung(en)?, notiz(en)?, kommentare?, hinweise?, nachricht, sonstiges, noch etwas',
    fr: 'remarques?, commentaires?, observations?, petit mot',
    es: 'notas?, comentarios?, observacion(es)?, mensaje',
    pt: 'observac(ao|oes), obs, anotacoes, mensagem, recado',
  }),
  table: createVocabulary({
    en: 'tables?, tbl',
    de: 'tisch(nummer|nr|name)?',
    es: 'mesa',
    other: 'tafel, tavolo, stol(ik)?, stul, asztal, bord, poyta, masa, стол',
  }),
  seat: createVocabulary({
    en: 'seat, chair',
    de: '(sitz)?platz(nummer)?',
    fr: 'place, siege',
    es: 'asiento, silla',
    pt: 'assento, lugar, cadeira',
  }),
  /** Header terms that are also people's names. */
  personName: createVocabulary({
    en: 'given, last, gift, street, price, place, song',
    de: 'alter, ort, platz',
    fr: 'ville',
    es: 'mesa, pila, silla',
    other: 'adi, bord, masa, nev, nimi',
  }),
  /** Columns that are never imported, whatever other terms their header contains. */
  ignored: createVocabulary({
    en: `e ?mail, (tele)?phone, mobile, fax, address, street, city, zip, postal, country, timestamp, ^date$,
      gifts?, thank you, sent, paid, payment, price, amount, title, prefix, suffix, middle, buyer, phonetic, yomi, marital, song,
      hotel, shuttle, ages?, capacity, checked in, check in, maybe invited, (guests?|plus (one|1)) of$`,
    de: 'anrede, titel, telefon, adresse, strasse, plz, ort, zeitstempel, geschenk, bezahlt, verschickt, alter',
    fr: 'civilite, courriel, ville, horodateur, cadeau, paye, envoyee?',
    es: 'correo, telefono, direccion, ciudad, marca temporal, regalo, pagado, enviada, edad, civil',
    pt: 'telefone, celular, endereco, morada, cidade, carimbo, pago, enviado, idade',
  }),
} as const;
