# Which amounts concern the reader.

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
  - exemple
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
  - (des|ces|certaine?s) (societes|sites|officines|intermediaires|courriers|sms)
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

# Before the amount: thresholds, ceilings and figures that describe another document.
excluded_prefix:
  - (au-dela|au-dessus|en dessous|a partir|dans la limite) de
  - (moins|plus|maximum|minimum) de
  - au (moins|plus|maximum|minimum)
  - jusqu'a
  - des que
  - <not_after un|l'|d'>(exced|depass)(e|ent|er|ant|ez)( pas)?
  - atteind*( pas)?
  - (plafond|seuil)s?( <token>){0,8}
  - capital( social)?
  - (mentionn|indiqu|justifi|attest|prouv)ant( <token>){0,5}
  - (solde bancaire )?insaisissable( <token>){0,4}
  - caractere alimentaire( <token>){0,6}
  - votre (pret|emprunt) (personnel |immobilier )?(d'un montant )?de
  - (decouvert autorise|autorisation( de decouvert)?|facilite de caisse)( de)?
  - franchise de
  - (superieure?|inferieure?|ou egale?|limitee?|plafonnee?)s? a
  - (mairie|commune|ville|etat|departement|region) (finance|investit|prend en charge)( <token>){0,4}
  - (justificatif|preuve|copie|original|origine)s? (de|du|des)( <clause_token>){1,4} de
  - (<ne>(payez|reglez|achetez) (pas|plus)|ne (pas|plus) (payer|regler)|inutile de (payer|regler))( <clause_token>){0,5}

# After the amount: unit prices, ceilings and costs that someone else bears.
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
  - (<non_amount> ){0,4}(financee?s?|supportee?s?|prise?s? en charge) par (la region|l'etat|la (ville|commune))
  - (<non_amount> ){0,4}a (notre|sa|la) charge<not_before du locataire|des familles>
  - (/ ?|par |l'|de l'|la |le )(heure|page|nuit|seance|trajet)
  - (<non_amount> ){0,4}<ne>(est|sont|sera|seront) pas (prise?s? en charge|rembours*)
  - (<non_amount> ){0,4}(est|a ete) (donc )?(annulee?|effacee?)

# In the label: an amount that counts even below the signature.
payment_slip:
  - a (payer|regler)
  - total
  - (montant|somme|solde|reste|restant) due?
  - <start>montant

# Before the amount: a figure that a calculation starts from. It counts only in a statement about that figure.
calculation_base:
  - (<income>|base)( <clause_token>){0,2} (reference|imposables?|declaree?s?|retenue?s?)( <token>){0,3}
  - (vos|de|des|un|les|votre) <income>( <not_before est|s'el|soit|vous|nous><label_token>){0,6} ?\(
  - <income>( <word>){0,2} de
  - <income>( <label_token>){0,4}<colon>
  - chiffre d'affaires( <non_amount>){0,5} (ramene|porte|corrige|s'eleve|s'etablit) a
  - pour memoire ... declare
  - (<income>|base)( <name_token>){0,2} (brute?s?|global|nets?)( <token>){0,3}
  - (compte tenu|au vu|en fonction|%) (de|du|des|d'une?)( <label_token>){1,4} de
  - capital restant( du)?
  - (vos|votre) <income>( <not_before vous|nous|donn|ouvr><label_token>){0,10} (s'elev(e|ent) a|(est|sont) de)

# Before the amount: it applies only if the reader fails to act, or if something else happens.
condition:
  - (a defaut|faute de|sinon|sans quoi|dans le cas contraire)
  - en cas (de|d')
  - (passee?|apres) (ce delai|cette (date|echeance))
  - au-dela
  - (sous|a) peine
  - (sans|en l'absence de) (reglement|paiement|reponse|regularisation|retour|justificatifs?|declaration)
  - pourr(a|ait|ont|aient|iez|ions)
  - peu(t|vent)<not_before etre <paid>>
  - (serions|serai(t|ent))
  - eventuel*
  - (expos|encour|risqu)*
  - tardi(f|ve)
  - <start>(toute?|chaque) <not_before mois|echeance|mensualite><long_word>
  - toute? (retard|deplacement|absence|relance|rejet|impaye)
  - sera facturee? ... absence
  - eviter( <clause_token>){1,8}<end>
  - si <not_before vous (payez|reglez)|ce n'est|le paiement|paiement><word>
  - entraine(ra)? (une?|des|l'application)
  - (mettre fin|suspendre|supprimer|interrompre)( <clause_token>){1,8}<end>

# After the amount: it applies only if something happens, or it may stop.
condition_suffix:
  - (<non_amount> ){0,4}(s'appliquer?a?|(est|sera) (due|appliquee?|facturee?)) (par|a tout|pour tout|si)
  - (<non_amount> ){0,4}(est|sera) encourue
  - (<non_amount> ){0,4}(peut|pourr(a|ait|ont)) (vous )?etre (appliqu|factur|reclam|prononc|inflig)*
  - (<non_amount> ){0,6}en cas d(e retard|e non|e rejet|'absence|'oubli|'impaye)
  - (<non_amount> ){0,4}serai(t|ent)
  - (<non_amount> ){0,4}(<will_be>|(pourr|peu|risque)* (d')?etre) (suspendu|interrompu|supprime)e?s?
  - (<non_amount> ){0,6}(ulterieurement|le moment venu|(sur|pour|a) chaque <not_before echeance|paiement|versement><word>)

# Before the amount: it is the debt itself, although its sentence is a threat.
unpaid_sum:
  - (reglement|paiement|versement|regularisation)( integral)? (de|des)( (la|cette) somme de)?

# After the amount: it is a figure that a calculation starts from.
base_suffix:
  - (de|d') ?<income>

# Before the amount: it is in brackets or recalls the past, so a letter that claims no debt is not about it.
aside:
  - <word>,? \(<word>[^)]{0,60}
  - (initiale?|pour memoire,?|(vous|nous) av(iez|ions))( <clause_token>){0,6}
  - (vous (demandez|sollicitez|avez (demande|sollicite|estime))|bien recu)( <not_before mais|nous|vous><clause_token>){0,10}
