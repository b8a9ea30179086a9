# Advertising, legal notices and examples.
unrelated_notice:
  - capital( social)? (de|:)|profitez|parrain*|offerte?s?|offre (valable|speciale|de bienvenue)|gagne(z|r)|decouvrez|le saviez-vous|par exemple
  - emprisonnement|fausses? declarations?|punie?s?|passible|escro*|frauduleu*|arnaques?|millions?|milliards?
  - garantie? (financiere|des depots)|depots sont garantis
  - sanctionnee? par|sous peine d'(une )?amende|expos(e|ez|eriez) a une (amende|penalite)
  - (des|ces|certaine?s) (societes|sites|officines|intermediaires|courriers|sms)|ils (vous )?(invitent|demandent|reclament)
  - (un|des|ces) (sms|courriels?|messages?) vous
  - bon a savoir|astuce|info(?= ?:)|cout (de l'|d'un )appel|en cas de (perte|vol)|photomaton
  - (demarche|service|procedure)s? (est|sont) (\w{4,12} )?gratuite?s?|ne payez pas de|mefiez*
# Thresholds, ceilings and the figures that a calculation starts from.
excluded_prefix:
  - (superieure?|inferieure?|egale?|limitee?|plafonnee?)s? a|(au-dela|au-dessus|en dessous|a partir|moins|plus|dans la limite|maximum|minimum) de|jusqu'a|des que
  - (exced|depass|atteind)\w{1,5}( pas)?|(plafond|seuil)s?( [^ ]{1,15}){0,8}|capital( social)?
  - (revenus?|ressources|salaires?|chiffre d'affaires|base|assiette|valeur locative)( (?!solidarite)[^ ,]{1,15}){0,2} (reference|imposables?|declaree?s?|retenue?s?|brute?s?|global|nets?)( [^ ]{1,15}){0,3}
  - (solde bancaire )?insaisissable( [^ ]{1,15}){0,4}|caractere alimentaire( [^ ]{1,15}){0,6}
  - (vos|de|des|un|les|votre) (revenus?(?! de solidarite)|ressources|salaires?|chiffre d'affaires)( (?!est|s'el|soit|vous|nous)[^ ,€:]{1,15}){0,6} ?\(
  - (un|d'un|votre) revenu( \w{2,12}){0,2} de
  - votre (pret|emprunt) (personnel |immobilier )?(d'un montant )?de|(decouvert autorise|autorisation( de decouvert)?|facilite de caisse|franchise) de
  - (chiffre d'affaires|revenus|ressources|salaires?|base de (calcul|remboursement)|assiette)( [^ :€]{1,15}){0,4}(?= ?:)|chiffre d'affaires de
excluded_suffix:
  - (ttc ?)?(/ ?|par |la |l')(min|mn|minute|appel|sms|km|kwh|m2|m3|jour de retard)|de capital|maximum|d'amende
  - par (boite|acte|consultation|transport|operation)|pour (une personne|un couple)
payment_slip:
  - a (payer|regler)|total|(montant|somme|solde|reste|restant) due?|^\W{0,3}montant
generic_label:
  - montant|somme|total|solde|s'eleve|s'elevent|soit
  - vous|votre|vos
  - cheque
  - cout
refund_suffix:
  - ([^ €]{1,15} ){0,8}((vous (a ete|est|sont)|sera|seront) (\w{4,14} )?(rembourse|restitue|verse|vire|reverse|recredite|credite|du|accorde|attribue|rendu)e?s?\b(?! (a tort|en trop|indument|deux fois|par erreur|alors))|en votre faveur)
currency:
  - \d ?(€|euros?|eur)
refund_follow_up:
  - nous vous (l(e|a|es) )?(rembours|restitu|revers)(ons|erons)|(ce montant|cette somme|ce trop-\w{4,6}|ce solde|il|elle) (vous sera|va vous etre|sera (deduite?|viree?|creditee?))(?! (\w{4,14} )?(prelev|reclam|factur|debit|demand|reten))
due_suffix:
  - ([^ €]{1,15} ){0,7}(a tort|en trop|indument|par erreur|alors qu'(il|elle)s? n'|(reste|restent|demeure|demeurent|est|sont) (due?s?|impayee?s?|a (payer|regler|votre charge))|doi(t|vent) (nous )?etre (regle|paye|verse|rembourse|adresse)e?s?|ser(a|ont) (preleve|debite|retenu)e?s?)
  - ([^ €]{1,15} ){0,3}(vous incombe|(est|sont) mise?s? a votre charge)
  - ([^ €]{1,15} ){0,3}ser(a|ont) recuperee?s?
net_amount:
  - net (a payer|paye)|(montant|total) (net )?(paye|regle)
