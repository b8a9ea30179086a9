# Which amounts concern the reader, and the words after an amount that give its direction.

# In the sentence: advertising, legal notices, scam warnings and examples.
unrelated_notice:
  - capital( social)? (de|:)
  - profitez
  - parrain*
  - offerte?s?
  - offre (valable|speciale|de bienvenue)
  - gagne(z|r)
  - decouvrez
  - le saviez-vous
  - par exemple
  - emprisonnement
  - fausses? declarations?
  - punie?s?
  - passible
  - escro*
  - frauduleu*
  - arnaques?
  - millions?
  - milliards?
  - garantie? (financiere|des depots)
  - depots sont garantis
  - sanctionnee? par
  - sous peine d'(une )?amende
  - expos(e|ez|eriez) a une (amende|penalite)
  - (des|ces|certaine?s) societes
  - (des|ces|certaine?s) sites
  - (des|ces|certaine?s) officines
  - (des|ces|certaine?s) intermediaires
  - (des|ces|certaine?s) courriers
  - (des|ces|certaine?s) sms
  - ils (vous )?(invitent|demandent|reclament)
  - (un|des|ces) (sms|courriels?|messages?) vous
  - bon a savoir
  - astuce
  - info<colon>
  - cout (de l'|d'un )appel
  - en cas de (perte|vol)
  - photomaton
  - (demarche|service|procedure)s? (est|sont) (<long_word> )?gratuite?s?
  - ne payez pas de
  - mefiez*
  - pour continuer a

# Before the amount: thresholds, ceilings and the figures that a calculation starts from.
excluded_prefix:
  - au-dela de
  - au-dessus de
  - en dessous de
  - a partir de
  - moins de
  - plus de
  - dans la limite de
  - maximum de
  - minimum de
  - jusqu'a
  - des que
  - (exced|depass|atteind)*( pas)?
  - (plafond|seuil)s?( <token>){0,8}
  - capital( social)?
  - (<income>|base)( <clause_token>){0,2} (reference|imposables?|declaree?s?|retenue?s?)( <token>){0,3}
  - (solde bancaire )?insaisissable( <token>){0,4}
  - caractere alimentaire( <token>){0,6}
  - (vos|de|des|un|les|votre) <income>( <not_before est|s'el|soit|vous|nous><label_token>){0,6} ?\(
  - (un|d'un|votre) revenu( <word>){0,2} de
  - votre (pret|emprunt) (personnel |immobilier )?(d'un montant )?de
  - decouvert autorise de
  - autorisation( de decouvert)? de
  - facilite de caisse de
  - franchise de
  - <income>( <label_token>){0,4}<colon>
  - chiffre d'affaires de
  - chiffre d'affaires( <non_amount>){0,5} (ramene|porte|corrige|s'eleve|s'etablit) a
  - (superieure?|inferieure?|ou egale?|limitee?|plafonnee?)s? a
  - pour memoire ... declare
  - (<income>|base)( <name_token>){0,2} (brute?s?|global|nets?)( <token>){0,3}
  - (mairie|commune|ville|etat|departement|region) (finance|investit|prend en charge)( <token>){0,4}

# After the amount: unit prices and ceilings.
excluded_suffix:
  - de capital
  - maximum
  - d'amende
  - par (boite|acte|consultation|transport|operation)
  - pour (une personne|un couple)
  - (ttc ?)?(/ ?|par |la |l')(min|mn|minute|appel|sms)
  - (ttc ?)?(/ ?|par |le )(km|kwh|m2|m3|jour de retard)
  - (vous )?(est|a ete|sera|reste) laissee?
  - a caractere alimentaire
  - (depass|exced)(e|ent|ant) (le|ce) (plafond|seuil)

# In the label: an amount that counts even below the signature.
payment_slip:
  - a (payer|regler)
  - total
  - (montant|somme|solde|reste|restant) due?
  - <start>montant

# In the sentence: the amount concerns the reader, whatever its direction.
generic_label:
  - montant
  - somme
  - total
  - solde
  - s'eleve
  - s'elevent
  - soit
  - vous
  - votre
  - vos
  - cheque
  - cout
  - net (paye|verse)

# After the amount: the reader receives it.
refund_suffix:
  - (<non_amount> ){0,8}(<will_be>|vous (a ete|est|sont)) (<long_word> )?<paid_out>\b<not_before <wrongly>|alors>
  - (<non_amount> ){0,8}vous (est|sont|sera|seront) (<long_word> )?(du|rendu)e?s?
  - (<non_amount> ){0,8}en votre faveur

# Another amount in the same sentence.
currency:
  - \d ?<currency>

# At the start of the next sentence: the reader receives the amount.
refund_follow_up:
  - nous vous (l(e|a|es) )?(rembours|restitu|revers)(ons|erons)
  - (ce montant|cette somme|ce trop-<word>|ce solde|il|elle) vous (sera|va etre) (<long_word> )?<paid_out>
  - (ce montant|cette somme|ce trop-<word>|ce solde|il|elle) (va vous etre <paid_out>|sera (deduit|vire|credite)e?)

# After the amount: the reader owes it.
due_suffix:
  - (<non_amount> ){0,7}alors qu'(il|elle)s? n'
  - (<non_amount> ){0,7}<is_or_remains> (due?s?|impayee?s?|a payer|a regler|a votre charge)
  - (<non_amount> ){0,7}(doit|doivent) (nous )?etre (<paid>|remboursee?s?|adressee?s?)
  - (<non_amount> ){0,7}ser(a|ont) (preleve|debite|retenu)e?s?
  - (<non_amount> ){0,3}(vous incombe|(est|sont) mise?s? a votre charge)
  - (<non_amount> ){0,3}ser(a|ont) recuperee?s?
  - (<non_amount> ){0,7}<wrongly>

# In the label: on a benefit statement, what the office pays.
net_amount:
  - net (a payer|paye)
  - (montant|total) (net )?(paye|regle)

# In the sentence: an amount without a direction is still worth showing. Otherwise it is incidental.
amount_label:
  - montant
  - somme
  - total
  - solde
  - s'elev(e|ent)
  - (cout|tarif|prix)
  - (loyer|cotisation|mensualite|prime)s?
