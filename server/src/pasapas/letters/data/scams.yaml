# Registered domains. Every subdomain of gouv.fr is official too.
official_domain:
  - (ameli|assurance-maladie|cnamts|caf|cnaf|cnafmail|urssaf|ofii|france-travail|pole-emploi|service-public|antai|msa|monespacesante)\.fr
  - (france-travail|pole-emploi)\.(net|org)|(caf|cpam|urssaf)-\d{2,3}\.fr|\w{3,20}gouv\.fr
imitated_name:
  - \w{0,12}(ameli(?!e|or)|impot|antai(?!n|s)|urssaf|amende|cartevitale|critair)\w{0,12}|gouv|caf|cpam|ants|anef|ofii|dgfip|cpf|secu|fisc|fiscal|vitale
  - assurance-maladie|securite-sociale|france-travail|pole-emploi|prefectures?|titres?-(de-)?sejour|crit-air|finances-publiques|tresor-public|service-public|france-connect
  - vignettes?|officiel(le)?s?|cartes?-grises?
  - sejour|naturalisation
handling_fee:
  - frais (de |d')(dossier|traitement|activation|reactivation|renouvellement|fabrication|edition|expedition|envoi|livraison|mise a jour|validation|ouverture|emission|service|port|regularisation|verification|remplacement|reservation)
  - participation (forfaitaire )?aux frais (de |d')(envoi|expedition|fabrication|dossier)
free_service:
  - carte vitale|(numero|immatriculation) (de|a la) securite sociale|compte (personnel de )?formation|prime d'activite|(rendez-vous|dossier) en prefecture|remboursement d'impot
advance_fee:
  - frais de (deblocage|liberation|deverrouillage)|frais de regularisation ... (sejour|oqtf)|(debloquer|liberer) (votre|vos|le|les|ce) (versement|remboursement|fonds|gain|prime|aide)s? ... (regl|pay|acquitt|vers)(er|ez)
  - (rendez-vous|creneau|traitement) (prioritaire|garanti|accelere|express)|frais de reservation ... (rendez-vous|creneau)
  - accelerer (votre|le traitement|l'instruction) ... (frais|regl(er|ez)|pay(er|ez))
register:
  - (inscription|enregistrement|referencement|publication|insertion|parution|figurer|inscrire) ... (registre(?! du commerce| de l'etat| d'etat)|annuaire|repertoire(?! sirene| des metiers)|base de donnees)
  - (registre|annuaire|repertoire|index) (\w{3,14} ){0,2}(des|du) (\w{4,6}-)?(entreprises|societes|entrepreneurs|independants|professionnels|marques)|annuaire (professionnel|national|en ligne)|registre prive|affichages? obligatoires?
unofficial_disclaimer:
  - (sans (aucun )?(lien|rapport)|aucun lien|non affiliee?|(pas|nullement|aucunement|ni) (affiliee?|liee?|rattachee?|mandatee?)|(independante?|distincte?)(?= (de|des|du) )|n'emane (pas|d'aucune?)|n'est (affiliee?|liee?|rattachee?|mandatee?|agreee?)|ne (depend|releve) (pas|d'aucune?)) ... (administrations?|etat|publics?|publiques?|officiel*|insee|inpi|greffes?|urssaf|rcs|prefectures?|caf|assurance maladie|gouvernement*)
  - (document|registre|service|site|organisme|annuaire) (prive )?non officiel|(pas|aucun|sans) (un |de )?(document|caractere|organisme|valeur) officiel*
  - (offre|inscription|prestation|insertion|publication) (commerciale |publicitaire )(et )?(facultative|non obligatoire)
  - (n'est|ne sommes|n'etant) (pas|ni|en aucun cas) une? (organisme|service|administration|site|document) (public|officiel|gouvernemental|administratif|de l'etat)|n'est pas une administration
  - offre ... (pas|non) une facture|pas une facture,? mais
optional_offer:
  - facultati(f|ve)|non obligatoire|(pas|aucun|sans) (de )?(caractere )?obligat*|offre (commerciale|publicitaire|de service)|(societe|entreprise|organisme|annuaire|registre|service) (de droit )?privee?|a (but|caractere|des fins) (publicitaire|commercial)*|vaut (commande|acceptation)
  - (proposition|sollicitation|prospection|demarche) commerciale|(document|courrier) (publicitaire|commercial)|aucune obligation
  - optionnel(le)?
  - societe commerciale|n'emane pas
  - (pas|non) une facture
card_details_request:
  - (communiqu|indiqu|renseign|saisi|confirm|transmett|r?envoy|adress|entr|fourni|retourn|donn|complet|inscri|rappel|prepar)\w{1,5} ... (cryptogramme|cvv|code (confidentiel|secret|pin) de (votre|la) carte|code ... recu par sms|(numeros?|coordonnees|informations|donnees) de (votre )?carte (bancaire|de credit|bleue))
  - (communiqu|transmett|envoy|retourn|renvoy|remett)\w{1,5} ... (votre|vos|son) (mot de passe|codes? (confidentiel|secret|pin|d'acces)s?|identifiants bancaires)
  - cryptogramme( visuel)?(?= ?:)|photo ... de votre carte bancaire
  - (communiqu|transmett|r?envoy|retourn|indiqu|donn)\w{1,5} ... (\w{1,20} ... )?(identifiants?|mot de passe) (france-connect|bancaires?|de banque)
untraceable_payment:
  - transcash|neosurf|paysafecard|western union|moneygram|bitcoins?|crypto-monnaies?|mandat cash|(coupons?|recharges?|tickets?|cartes?) pcs|(par|en|de|des|une?) (cartes?|coupons?|tickets?|recharges?)-prepayee?s?|(par|en) (cartes?|coupons?)-cadeaux?|achetez ... cartes?-cadeaux?
foreign_iban:
  - (ad|at|be|bg|ch|cy|cz|de|ee|es|gb|hu|ie|it|lt|lu|lv|mt|nl|pl|pt|ro|sk)\d\d ?\w{4}( ?\d{4}){2,6}
readers_account:
  - votre (compte|rib|iban|nouveau)|vos coordonnees|compte (a debiter|debite|credite)|titulaire|vous sera|prelev*|votre virement
premium_rate_number:
  - 0 ?89[ .]?\d([ .]?\d){6}
# A sentence that warns about a scam, or rules the practice out.
warning:
  - jamais|fraud*|arnaques?|escro*|hameconnage|phishing|mefiez*|vigilan*|faux|fausses?|usurp*|imit(e|ent|ant)|se (faire|faisant|font) passer|malveillant*|trompeu*|suspects?
  - ne (\w{2,5} )?(communiquez|repondez|cliquez|donnez|payez|transmettez|rappelez|demand\w{1,4})|aucuns? frais|sans frais|ni frais|attention aux?|ignorez|n'appelez|pas acceptee?s?
  - (des|ces|certaine?s|de nombreu(x|ses)|aucune?) (\w{3,12} )?(societes?|offres|organismes prives|sites|officines|intermediaires?|entreprises privees|courriers|sollicitations|demarcheurs)|en aucun cas ... (demand|reclam)*|(demand|reclam)* en aucun cas
  - ils (vous )?(invitent|demandent|reclament|renvoient|proposent)|circulent|ne provien(t|nent) pas
  - (un|des|ces|ce|par) (sms|courriels?|e?-mails?|appels?|messages?) (\w{2,12} ){0,2}vous (demand|invit|reclam|propos|annonc|inform)*|(on|il|quelqu'un) vous (demande|invite|reclame|propose)|si vous recevez|supprimez
  - (?<!vous )(ne |n')\w{3,12}ez (pas|aucune?|rien)|(demarche|service|procedure)s? (est|sont) (\w{4,12} )?gratuite?s?|seule?s? (le |les |l')?(sites?|adresses?)|(sites|adresses) (comme|tel(le)?s que|du type)
warning_heading:
  - arnaques?|escro*|hameconnage|phishing|mefiez*|(sms|courriels?|messages|sites?|courriers|mails) frauduleux|faux (sites?|sms|courriers?|courriels?|conseillers?)
  - circulent
  - (soyez|restez) (vigilant|prudent)*|alerte (fraude|securite)|attention aux
webmail_domain:
  - gmail|outlook|hotmail|yahoo|proton(mail)?|gmx|aol|icloud|yandex|^mail(?=\.com)
readers_address:
  - votre (adresse|courriel|e-mail|mail|messagerie)|(envoyee?|adressee?) a
money_request:
  - (regl|pay|vers|acquitt|regularis)(ez|er)|paiement|reglement|bancaires?|remboursement|identifi(ez|ants)
# Formalities that private companies imitate.
formality:
  - registre|annuaire|repertoire|kbis|bulletin d'(enregistrement|inscription|adhesion)|immatriculation|formalites?|conformite|rgpd|accessibilite|crit'air|vignette|carte (grise|vitale)|titre de sejour|casier judiciaire|demarches administratives
  - creation de votre (entreprise|societe|activite)|votre (\w{4,10}-)?(entreprise|societe)|(auto|micro)-entrepreneurs?|parution|affichage|numero fiscal|numero de tva
business:
  - votre (\w{4,10}-)?(entreprise|societe|activite|etablissement|siren|siret|marque)|(des|aux) (entreprises|societes|independants|professionnels)|(auto|micro)-entrepreneurs?
official_registrar:
  - ^\W{0,3}(republique francaise )?(inpi|insee|chambre de|cci|cma)
free_service_offer:
  - (obten|renouvel|command|recev|activ|nouvelle|remplac|delivr|fabri)* ... (carte vitale|numero de securite sociale)
charge:
  - (frais|contribution|participation)( uniques?| obligatoires?| administrati(fs|ve)| aux frais)? (de|s'elev(e|ent) a) \d{1,3}|(facturee?|coute|au tarif de|au prix de) \d{1,3}
  - pour (recevoir|obtenir|activer|renouveler) ... (payer|regler|verser|payez|reglez) \d{1,3}
messaging_contact:
  - whats-app|telegram
price:
  - \d{1,6} ?(€|euros?|eur|e)
