import { createVocabulary } from './terms';

export const VALUE_TERMS = {
  yes: createVocabulary({
    en: 'yes, y, yep, yeah, true, checked, ok, allowed, unlimited',
    de: 'ja, j, wahr',
    fr: 'oui, o, vrai',
    es: 'si, s, verdadero',
    pt: 'sim, verdadeiro',
    other: 'x, 1, ✓, ✔, ✅, ☑, 👍, tak, ano, igen, да',
  }),
  no: createVocabulary({
    en: 'no, n, nope, false, unchecked, not allowed',
    de: 'nein, falsch',
    fr: 'non, faux',
    es: 'falso',
    pt: 'nao',
    other: '0, ✗, ✘, ❌, nee, nej, nei, nie, ne, nem, нет',
  }),
  /** Cells that stand for an empty one. */
  placeholder: createVocabulary({
    en: `none( that .+| known| at all)?, n a, na, nil, null, nothing, not applicable, unassigned, unseated, not (yet )?(seated|assigned|selected|specified),
      (no|none) (thanks|thank you), no (known |food |special )?(dietary )?(restrictions?|requirements?|allergies|preferences?|needs|meal|menu|selection|table)`,
    de: `keine?( (allergien?|unvertraglich\\w+|einschrankung\\w*|besonder\\w+|angaben?|auswahl|essen|menu))?,
      keins, nichts, k a, ohne( tisch)?`,
    fr: `aucune?( (allergie|intolerance|restriction|regime|preference|choix|repas|menu)s?)?,
      rien, neant, ras, r a s, sans( objet| table)?, pas d allergies?`,
    es: `ningun[oa]?( (alergia|intolerancia|restriccion|dieta|preferencia|menu))?,
      nada, no (aplica|tengo), sin (restricciones|alergias|mesa|asignar)`,
    pt: `nenhuma?( (alergia|intolerancia|restricao|dieta|preferencia|menu))?,
      nao (tenho|se aplica|possuo), sem (restric(ao|oes)|alergias|mesa)`,
    other: 'nessun[oa], geen',
  }),
  /** A placeholder in any column but tags, where "keine Nüsse" is a dietary restriction. */
  negatedNoun: createVocabulary({
    de: 'keine? \\w+',
    fr: 'aucune? \\w+',
    es: 'ningun[oa]? \\w+',
    pt: 'nenhuma? \\w+',
  }),
  pending: createVocabulary({
    en: `pending, maybe, perhaps, probably, tentative, unsure, undecided, unknown, unconfirmed, tb[acd], awaiting, waiting, waitlist(ed)?,
      (not )?invited$, sent, opened, no (response|reply|answer|rsvp|word|news|idea), don t know,
      (not|haven t|hasn t|didn t) (yet|sure|heard|respond(ed)?|repl(y|ied)|answer(ed)?|confirmed|decided)`,
    de: 'offen, ausstehend, vielleicht, evtl, unklar, unsicher, eingeladen, noch nicht, keine (antwort|ruckmeldung)',
    fr: 'attente, peut etre, a confirmer, a definir, (sans|pas de) reponse, pas encore, sai[st] pas, non confirmee?',
    es: 'pendiente, quizas?, tal vez, (por|sin) (confirmar|definir), sin (respuesta|responder), no (lo )?se, (aun|todavia) no, no confirmad[oa], no ha (respondido|confirmado)',
    pt: 'pendente, talvez, aguardando, sem resposta, nao sei, ainda nao, nao (respondeu|confirmad[oa]|confirmou)',
  }),
  declined: createVocabulary({
    en: `declin\\w+, regret\\w*, not (attend|accept|approv|com|go|able|be|mak|availab|join|particip|present|there|possible|this time)\\w*, not$, no thanks?,
      can t, cant, cannot, won t, unable, sorry, sadly, unfortunately, cancell?ed, void(ed)?, refunded, rejected, apologies, from afar, (will|to) miss`,
    de: 'absage, abgesagt, abgelehnt, sag\\w+ ab, nicht, leider, verhindert',
    fr: 'absente?s?, refus\\w*, pas, malheureusement, desolee?s?, excusee?, annulee?',
    es: 'rechaz\\w+, cancelad[oa], ausente, lo siento, lamentablemente, no (asist|pod|pued|vien|vend|ir|va|voy|estar)\\w*',
    pt: 'recus\\w+, infelizmente, nao',
  }),
  attending: createVocabulary({
    en: 'attend(s|ing|ed)?, accept\\w*, confirm\\w*, coming, going, approved, registered, ^valid$, checked in, be there, count (me|us) in, of course, absolutely, definitely',
    de: 'zusage, zugesagt, sag\\w+ zu, komm\\w+, dabei, bestatigt, angenommen, teil, gerne?',
    fr: 'presente?s?, vien\\w+, avec (plaisir|joie), serai la',
    es: 'asist\\w+, acept\\w+, estare(mos)?, claro, por supuesto',
    pt: 'aceit\\w+, vou, vai, vamos, irei, estarei, comparec\\w+, com certeza',
  }),
  /** Affirmative phrases that contain a negation. */
  attendingWithNegation: createVocabulary({ en: 'can t wait, (wouldn|won) t miss' }),
  /** Replies that RSVP sites repeat in the meal column. */
  absent: createVocabulary({ en: 'declined, not attending, regrets?' }),
  /** Answers in a plus-one column that announce nobody. */
  alone: createVocabulary({
    en: 'just me, alone, ^solo$, ^no, ^not, declined',
    de: 'alleine?, ^ohne',
    fr: 'seule?, ^sans',
    es: '^sola$, ^sin$, ^sin (acompanantes?|pareja|invitad[oa]s?|hij[oa]s|nin[oa]s|nadie)',
    pt: 'sozinh[oa], ^sem$, ^sem (acompanhantes?|companhia|par|filh[oa]s|criancas|ninguem)',
  }),
  /** The default age group, which needs no tag. */
  adult: createVocabulary({ en: 'adult', de: 'erwachsen(er?)?', fr: 'adulte', es: 'adult[oa]' }),
  child: createVocabulary({
    en: 'child, kid, teen(ager)?, toddler, baby, infant',
    de: 'kind, kleinkind',
    fr: 'enfant, ado, bebe',
    es: 'nin[oa], adolescente',
    pt: 'crianca',
  }),
  /** The second header row of a survey export. */
  answerType: createVocabulary({ en: 'open ended response' }),
  namedTable: createVocabulary({
    en: '(head|top|sweetheart|kids|family) table',
    de: '(braut|ehren|kinder)tisch',
    fr: 'table (d honneur|des maries|des enfants)',
    es: 'mesa (presidencial|principal|de (los )?novios)',
    pt: 'mesa dos noivos',
  }),
  total: createVocabulary({
    en: '(grand |sub ?)?totals?( general| geral)?, sum, count, headcount',
    de: '(gesamt|zwischen)?summe, gesamt(zahl)?, insgesamt, anzahl',
    fr: 'sous total, totaux, somme',
    es: 'totales, suma',
    pt: 'totais, soma',
  }),
  /** Words of a title, a footer or a section heading. */
  title: createVocabulary({
    en: `guest ?list, (invite|attendee|invitation) (list|report), list of, guests, wedding, seating, dinner, updated, exported, generated, printed,
      (bride|groom) s, friends, colleagues, coworkers, ^family$, page \\d+`,
    de: 'gasteliste, gaste, hochzeit\\w*, sitzplan, freunde, kollegen, ^familie$',
    fr: 'liste, invites, mariage, plan de table, amis$, collegues, ^famille$',
    es: 'lista, invitados, boda, amigos, ^familia$',
    pt: 'convidados, casamento',
    other: '20\\d\\d',
  }),
} as const;
