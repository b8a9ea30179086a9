# The words around a duration that make it a time limit, and that say when it starts.

# Before the duration: it is a time limit.
limit_prefix:
  - sous
  - dans (les?|la)
  - (d'ici|au plus tard|avant)( le)?
  - jusqu'au
  - dans
  - delais? ... (est de|est d|fixe a)
  - (disposez|avez|beneficiez|reste|(accord|laiss)(e|ons))( <word>)?( de| d)?
  - (payables?|paiement|reglement) a
  - (paiement|reglement|reponse|contestation|recours|minoree?)( (souhaite|attendu)e?)?<colon>
  - (contest*|recours|reclamations?) ... pendant
  - delai( <elided_word>){0,4}( est)?( fixe a| de| d)?
  - (minoree?|forfaitaire) ... <amount>
  - donnons

# After the duration: it is a time limit.
limit_suffix:
  - pour (payer|regler|contester|repondre|regulariser|nous|faire|former|saisir)
  - (a compter|a partir|a dater) (de|du)
  - (apres|suivant) (la date|(la )?reception|l'envoi|la notification)
  - vous (est|sont) (laisse|accorde|imparti|donne)s?
  - vous (est|sont) ouverts?

# Before the duration: it is a length of time, not a limit.
excluded_prefix:
  - (moins|plus|au-dela) d(e|es)?
  - depuis
  - pour
  - tous les
  - toutes les
  - apres
  - passe ce delai (de|d)
  - (preavis|duree|periode|carence|attente|validite|prescription|conservation)( <word>)? (de|d)
  - delai (moyen|habituel|actuel|d'instruction|de (traitement|fabrication|carence|livraison))( ... (de|d))?
  - (prolonge|augmente|majore|allonge|proroge)s? (de|d)
  - portes? a
  - "reponse de (nos services|notre part|l'administration)( ?: sous)?"
  - (demander|obtenir|solliciter|beneficier d') ?un delai supplementaire (de|d)

# After the duration: it is a length of time, or counts backwards.
excluded_suffix:
  - (au moins |minimum )?avant<not_before poursuite|saisie|transmission|toute?|engagement|suspension|coupure|que>
  - (au moins |minimum )?a l'avance
  - (au moins |minimum )?auparavant
  - (au moins |minimum )?preced*
  - (au moins |minimum )?qui preced*
  - supplementaires?
  - de plus
  - de (loyers?|retard|carence|preavis|salaire|formation)
  - d'(anciennete|activite|affiliation)
  - (derniers?|consecutifs)
  - d'(indemnisation|allocations?|arret)
  - de (droits?|formation|conges?)

# Directly after the duration: introduces its start.
origin_introduction:
  - (a compter|a partir|a dater|courant a compter) d(e|u|es)
  - suivants?
  - apres
  - qui sui(t|vent)
  - des
  - de(?= (la|sa|leur|cette|votre) )
  - du(?= present| (<word> )?mois| trimestre)
  - de(?= chaque)

# Later in the sentence: introduces its start.
distant_origin:
  - (a compter|a dater) (de|du)

# The start is the day on which the letter is received.
receipt_origin:
  - ((la date|lendemain|jour) de )?(la |sa |leur |cette )?(presente )?(reception|notification|signification)
  - ((la date|lendemain|jour) de )?(la |sa )?(premiere )?presentation
  - (la )?remise (de ce|du present|de la presente)

# Anywhere in the sentence: the period counts from receipt.
receipt_phrase:
  - (a|des|apres|compter de) (la )?(reception|notification)

# The receipt is that of another document.
future_document:
  - a intervenir
  - a venir
  - qui vous sera
  - de (votre|vos|ces) <word>
  - du (dossier|formulaire|sms|paiement|reglement)
  - des (pieces|documents)

# The start is the letter's date, or the sentence goes on without naming one.
letter_origin:
  - ((la |sa )?date (d'<word> )?|l'envoi |l'emission )?(de |du )?(la |le |l')?(presente?s?|ce|cet|cette|<document_type>)
  - (la |sa |cette )date<not_before d(e|u|')>
  - (la date d'|l'|son )(envoi|emission|edition|expedition|etablissement)
  - aujourd'hui
  - celle-ci
  - celui-ci
  - pour
  - afin
  - a defaut
  - faute
  - sous peine

# The date after one of these is the end of the period, not its start.
end_date_link:
  - soit
  - avant
  - jusqu'au
  - tard
  - c'est-a-dire
  - pour
  - expir*

# A start whose date the letter gives elsewhere.
dated_event:
  - mise en recouvrement
  - entree en france
  - arrivee

# After the duration: it counts back from an expiry date.
before_expiry:
  - (au moins |au plus tard )?avant cette (date|echeance)
  - (au moins |au plus tard )?avant (l'|son |(la|sa) date d')(expiration|echeance)
  - (au moins |au plus tard )?avant (la|sa) (date de )?fin de (sa )?validite

# Before a date: it is an expiry date.
expiry_prefix:
  - expir*( le)?
  - (a|en) echeance( le)?
  - fin de validite( le)?
  - prend(ra)? fin( le)?
  - prennent fin( le)?
  - valable jusqu'au

# Before the duration: it counts from an event other than this letter.
leading_origin:
  - (a compter|a partir) de (votre|leur) <not_before reception><word>
  - (des|apres|a) (la )?reception de (votre|vos) <word>
  - (apres|des) votre (arrivee|entree|emmenagement|installation|inscription)

# After the duration: it counts back from an appointment.
before_appointment:
  - (au moins |au plus tard )?avant (la date (de |du ))?(le |l'|la |votre |cet? )?(rendez-vous|entretien|audience|visite)

# Before the duration: the reader must send something ahead.
submission:
  - parvenir
  - (r?envoy|retourn|adress|depos)(er|ez)
  - transmett(re|ez)
