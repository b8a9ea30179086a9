limit_prefix:
  - sous|dans (les?|la)|d'ici|au plus tard|avant|dans
  - delai( [\w']{2,15}){0,4}( est)?( fixe a| de| d)?|delais? ... (est de|est d|fixe a)
  - (disposez|avez|beneficiez|reste|accordons|laissons|laisse|accorde)( \w{3,12})?( de| d)?
  - (payables?|paiement|reglement) a
  - (paiement|reglement|reponse|contestation|recours|minoree?)(?= ?:)
  - (contest*|recours|reclamations?) ... pendant
limit_suffix:
  - pour (payer|regler|contester|repondre|regulariser|nous|faire|former|saisir)
  - (a compter|a partir|a dater) d(e|u)|(apres|suivant) (la date|la reception|reception|l'envoi|la notification)
excluded_prefix:
  - (moins|plus|au-dela) d(e|es)?|depuis|pour|tous les|toutes les|apres|passe ce delai (de|d)
  - (preavis|duree|periode|carence|attente|validite|prescription|conservation)( \w{3,12})? (de|d)
  - delai (moyen|habituel|actuel|de traitement|d'instruction|de fabrication|de carence|de livraison)( ... (de|d))?
  - (prolonge|augmente|majore|allonge|proroge)s? (de|d)|portes? a|supplementaire (de|d)
excluded_suffix:
  - (au moins |minimum )?(avant(?! (poursuite|saisie|transmission|toute?|engagement|suspension|coupure|que))|a l'avance|auparavant|preced*|qui preced*)
  - supplementaires?|de plus|de (loyers?|retard|carence|preavis|salaire|formation)|d'(anciennete|activite|affiliation)|derniers?
  - d'(indemnisation|allocations?|arret)|de (droits?|formation|conges?)
origin_introduction:
  - (a compter|a partir|a dater|courant a compter) d(e|u|es)|suivants?|apres|qui sui(t|vent)|des
  - de(?= (la|sa|leur|cette|votre) )|du(?= present)
distant_origin:
  - (a compter|a dater) d(e|u)
receipt_origin:
  - ((la date|lendemain|jour) de )?(la |sa |leur |cette )?(presente |premiere )?(reception|notification|presentation|signification)
  - (la )?remise (de ce|du present|de la presente)
receipt_phrase:
  - (a|des|apres|compter de) (la )?(reception|notification)
future_document:
  - a intervenir|a venir|qui vous sera|de (votre|vos|ces) \w{3,15}|du (dossier|formulaire|sms|paiement|reglement)|des (pieces|documents)
letter_origin:
  - ((la |sa |cette )?date (d'(envoi|emission|edition) )?|l'(envoi|emission) )?(de |du )?(la |le |l')?(presente?s?|ce|cet|cette|avis|courrier|lettre|acte|facture|decision|commandement|mise en demeure)
  - (la |sa |cette )date(?! d(e|u|'))|(la date d'|l'|son )(envoi|emission|edition|expedition|etablissement)|aujourd'hui|celle-ci|celui-ci
  - pour|afin|a defaut|faute|sous peine
# The date after one of these is the end of the period, not its start.
end_date_link:
  - soit|avant|jusqu'au|tard|c'est-a-dire|pour|expir*
dated_event:
  - mise en recouvrement|entree en france|arrivee
before_expiry:
  - (au moins |au plus tard )?avant (cette (date|echeance)|(l'|son |(la|sa) date d')(expiration|echeance)|(la|sa) (date de )?fin de (sa )?validite)
expiry_prefix:
  - (expir*|(a|en) echeance|fin de validite|prend(ra)? fin|prennent fin)( le)?|valable jusqu'au
