# What a fraudulent letter asks for.

# A fee that no state office charges for its own services.
handling_fee:
  - frais (de |d')(dossier|traitement|service|ouverture|reservation|regularisation)
  - frais (de |d')((re)?activation|renouvellement|remplacement|mise a jour|validation|verification)
  - frais (de |d')(fabrication|edition|emission|expedition|envoi|livraison|port)
  - participation (forfaitaire )?aux frais (de |d')(envoi|expedition|fabrication|dossier)

# A service that is free, so a fee for it is suspect.
free_service:
  - carte vitale
  - (numero|immatriculation) (de|a la) securite sociale
  - compte (personnel de )?formation
  - prime d'activite
  - (rendez-vous|dossier) en prefecture
  - remboursement d'impot

# A payment to release money or to jump a queue.
advance_fee:
  - frais de (deblocage|liberation|deverrouillage)
  - frais de regularisation ... (sejour|oqtf)
  - (debloquer|liberer) (votre|vos|le|les|ce) (versement|remboursement|fonds|gain|prime|aide)s? ... <pay_verb>
  - (rendez-vous|creneau|traitement) prioritaire
  - (rendez-vous|creneau|traitement) garanti
  - (rendez-vous|creneau|traitement) accelere
  - (rendez-vous|creneau|traitement) express
  - frais de reservation ... (rendez-vous|creneau)
  - accelerer (votre|le traitement|l'instruction) ... (frais|regl(er|ez)|pay(er|ez))

# An entry in a private directory.
register:
  - <listing> ... registre<not_before du commerce|de l'etat|d'etat>
  - <listing> ... repertoire<not_before sirene|des metiers>
  - <listing> ... (annuaire|base de donnees)
  - (registre|annuaire|repertoire|index) (<word> ){0,2}(des|du) (<word>-)?(entreprises|societes|entrepreneurs)
  - (registre|annuaire|repertoire|index) (<word> ){0,2}des (independants|professionnels|marques)
  - annuaire (professionnel|national|en ligne)
  - registre prive
  - affichages? obligatoires?

# Small print that admits that the sender is no official body.
unofficial_disclaimer:
  - (sans|aucun) (lien|rapport) ... <official_body>
  - (non|pas|nullement|aucunement|ni|n'est) <affiliated> ... <official_body>
  - (independante?|distincte?)(?= (de|des|du) ) ... <official_body>
  - (n'emane|ne depend|ne releve) (pas|d'aucune?) ... <official_body>
  - document (prive )?non officiel
  - registre (prive )?non officiel
  - service (prive )?non officiel
  - site (prive )?non officiel
  - organisme (prive )?non officiel
  - annuaire (prive )?non officiel
  - (pas|aucun|sans) (un |de )?document officiel*
  - (pas|aucun|sans) (un |de )?caractere officiel*
  - (pas|aucun|sans) (un |de )?organisme officiel*
  - (pas|aucun|sans) (un |de )?valeur officiel*
  - (offre|inscription|prestation|insertion|publication) (commerciale |publicitaire )(et )?(facultative|non obligatoire)
  - (n'est|ne sommes|n'etant) (pas|ni|en aucun cas) une? (organisme|service|site|document) (de l')?<official_body>
  - n'est pas une administration
  - offre ... (pas|non) une facture
  - pas une facture,? mais

# Small print that admits that the demand is an offer.
optional_offer:
  - facultati(f|ve)
  - non obligatoire
  - (pas|aucun|sans) (de )?(caractere )?obligat*
  - offre (commerciale|publicitaire|de service)
  - societe (de droit )?privee?
  - entreprise (de droit )?privee?
  - organisme (de droit )?privee?
  - annuaire (de droit )?privee?
  - registre (de droit )?privee?
  - service (de droit )?privee?
  - a (but|caractere|des fins) (publicitaire|commercial)*
  - vaut (commande|acceptation)
  - (proposition|sollicitation|prospection|demarche) commerciale
  - (document|courrier) (publicitaire|commercial)
  - aucune obligation
  - optionnel(le)?
  - societe commerciale
  - n'emane pas
  - (pas|non) une facture

# A request for card details or passwords.
card_details_request:
  - (<send_verb>|<enter_verb>) ... (cryptogramme|cvv)
  - (<send_verb>|<enter_verb>) ... (numeros?|coordonnees|informations|donnees) de (votre )?carte (bancaire|de credit|bleue)
  - cryptogramme( visuel)?<colon>
  - photo ... de votre carte bancaire
  - <send_verb> ... (<word> ... )?(identifiants?|mot de passe) (france-connect|bancaires?|de banque)
  - <send_verb> ... code ... recu par sms
  - <send_verb> ... (votre|vos|son) (mot de passe|identifiants bancaires)
  - <send_verb> ... (votre|vos|son|le) codes? (confidentiel|secret|pin|d'acces)s?
  - (inscrivez|notez|ecrivez|confirmez) (votre|le) code (confidentiel|secret|pin)
  - (remett|confi|donn)ez ... a (notre|un) coursier

# A means of payment that cannot be reversed.
untraceable_payment:
  - transcash
  - neosurf
  - paysafecard
  - western union
  - moneygram
  - bitcoins?
  - crypto-monnaies?
  - mandat cash
  - (coupons?|recharges?|tickets?|cartes?) pcs
  - (par|en|de|des|une?) cartes?-prepayee?s?
  - (par|en|de|des|une?) coupons?-prepayee?s?
  - (par|en|de|des|une?) tickets?-prepayee?s?
  - (par|en|de|des|une?) recharges?-prepayee?s?
  - (par|en) (cartes?|coupons?)-cadeaux?
  - achetez ... cartes?-cadeaux?

# An IBAN from outside France.
foreign_iban:
  - <foreign_country>\d\d ?\w{4}( ?\d{4}){2,6}

# Before an IBAN: it is the reader's own.
readers_account:
  - votre (compte|rib|iban|nouveau)
  - vos coordonnees
  - compte (a debiter|debite|credite)
  - vous sera
  - prelev*
  - votre virement
  - titulaire du compte

# A telephone number that starts with 089.
premium_rate_number:
  - 0 ?89[ .]?\d([ .]?\d){6}

# Formalities that private companies imitate.
formality:
  - registre
  - annuaire
  - repertoire
  - kbis
  - bulletin d'(enregistrement|inscription|adhesion)
  - formalites?
  - conformite
  - rgpd
  - accessibilite
  - crit'air
  - vignette
  - carte (grise|vitale)
  - titre de sejour
  - casier judiciaire
  - demarches administratives
  - creation de votre (entreprise|societe|activite)
  - votre (<long_word>-)?(entreprise|societe)
  - (auto|micro)-entrepreneurs?
  - parution
  - affichage
  - numero fiscal
  - numero de tva
  - <not_after vehicule>immatriculation

# The reader runs a business.
business:
  - (des|aux) (entreprises|societes|independants|professionnels)
  - (auto|micro)-entrepreneurs?
  - votre (auto-|micro-)?entreprise
  - votre (societe|activite|etablissement|marque)
  - votre (siren|siret)

# The letterhead of a body that keeps an official register.
official_registrar:
  - <start>(republique francaise )?(inpi|insee|chambre de|cci|cma)

# An offer to obtain something that is free.
free_service_offer:
  - (obten|renouvel|command|recev|activ|nouvelle|remplac|delivr|fabri)* ... (carte vitale|numero de securite sociale)

# The price of that offer.
charge:
  - (frais|contribution|participation)( uniques?| obligatoires?| administrati(fs|ve)| aux frais)? (de|s'elev(e|ent) a) <number>
  - (facturee?|coute|au tarif de|au prix de) <number>
  - pour (recevoir|obtenir|activer|renouveler) ... <pay_verb> <number>

# A channel that no state office uses.
messaging_contact:
  - whats-app
  - telegram

# A sum of money.
price:
  - <number> ?(€|euros?|eur|e)

# A private sender redirects a payment, which makes a foreign IBAN suspect.
changed_account:
  - changement (de |d')(coordonnees bancaires|rib|iban|compte|banque)
  - <not_after votre|vos>(nouveau|nouvel|nouvelles) (rib|iban|compte|coordonnees bancaires)

# In the sentence of a fee: it is one that an office really charges.
statutory_fee:
  - timbres? (fiscal|fiscaux|electroniques?)
  - certificat d'immatriculation
  - participation ... par mois

# Before a free service's name: the letter only asks for it as a document.
supporting_document:
  - joi(gnez|ndre)
  - (photo)?copie
  - apport(ez|er)
  - muni(e|ssez)?
