# Who pays an amount, by PaymentDirection. The cue nearest to the amount decides.

# The reader owes the amount.
due:
  - (pay|regl)(er|ez|iez|ables?)
  - en (pay|regl|vers)ant
  - reglement
  - acquitt(er|ez|erez|ant|ement)
  - etre acquittee?s?
  - <not_after nous>vous (nous )?devez<not_before (nous |vous )?(?!encore)<stem>(er|ir|re)\b>
  - redevable
  - dette
  - creance
  - impayee?s?
  - arrieres?
  - (debiteur|debitrice|negatif)
  - reclam(ee?s?|ons)
  - (montant|somme|total|solde|reste|restant|restent|cotisation|loyer)s? due?s?(?! \w{3})
  - a votre charge
  - exigible
  - decouvert
  - dues?<colon>
  - (nous|a|devez|de) rembourser
  - remboursez
  - <not_after vous>verser
  - versez
  - trop-(percu|verse)
  - indus?
  - indument
  - a tort
  - en trop
  - prelevee?s?
  - preleverons
  - prelevement<not_before a la source>
  - debitee?s?
  - factur(ons|erons)
  - vous (est|sont|sera|seront) facturee?s?
  - (paierez|reglerez|verserez)
  - retenues? de
  - retiendrons
  - minoree?
  - majoree?
  - timbres?
  - post-stationnement
  - condamn*
  - rappel d'impot
  - en notre faveur
  - virer
  - condamner au paiement
  - (nous|devez|a) (reverser|restituer la somme)
  - nous restituer<not_before votre|vos|le|la>
  - retard de
  - (<send_verb>|adress(er|ez)|parvenir|joi(ndre|gnez))(-nous)? (un cheque|la somme|un acompte)
  - (adress(er|ez)|envoy(er|ez)|parvenir)(-nous)?<end>
  - (avec |accompagnee?s? d')un (cheque|acompte|virement)
  - pas (encore )?recu (votre|le) (paiement|reglement|versement|loyer)
  - n'avez pas (paye|regle|verse|acquitte)
  - solde [\w ']{0,20}(?= [-]$)
  - du nous parvenir
  - pas (ete )?(<paid>|(parvenu|honore|solde)e?s?)
  - echeancier
  - rectification
  - redressement
  - saisie-attribution
  - contrainte
  - participation (demandee|familiale|financiere|(mensuelle |annuelle )?de)
  - votre (participation|contribution|quote-part)
  - (somme|montant) demandee?
  - il manque<end>
  - pas (encore )?recu les<end>
  - supplement d'impot
  - paiement (d'une?|de la|des|du) (taxe|droits?|timbre)
  - a regulariser

# The reader receives the amount.
refund:
  - (<will_be>|vous est|vous sont|vous a ete) (<long_word> )?<paid_out>
  - vous (avons |ai )?(vers|revers|vir|rembours|restitu|retroced|recredit)(e|er|ons|erons|erai)
  - vous (avons |ai |a )?(attribu|allou|octroy)(e|er|ons)
  - vous devons
  - vous dois
  - serez remboursee?
  - (recevrez|percevrez|toucherez)
  - allez (recevoir|percevoir)
  - en votre faveur
  - a votre credit
  - avez droit
  - beneficie(z|rez) d(e|'une?)
  - un avoir
  - excedent
  - a (percevoir|recevoir|restituer)
  - degrevement
  - (montant|total|somme|net|solde) (rembourse|verse|restitue)e?
  - un rappel
  - rappel de (droits|prestations)
  - trop-paye
  - allocation (journaliere|mensuelle)
  - (procede|procedons|procederons) au (virement|versement|remboursement)
  - un credit de
  - ci-joint (un|notre|mon) (cheque|virement)
  - lettre-cheque
  - vous (adress|envo[iy]|f)* un (cheque|virement)
  - secours
  - indemnisee?
  - geste commercial
  - prise? en charge
  - credit(ons|erons)
  - vous (est|sont|reste) due?s?
  - vous (revenant|revien(t|nent))
  - notre (participation|indemnisation|prise en charge)
  - nous vers(ons|erons)
  - a votre profit
  - nous (vous )?avons (vire|credite)
  - vous accord(e|er|ons)<not_before (un |des |cet |ce |l')(echeancier|delai|plan|etalement)>
  - (compte|solde) (est )?crediteur<not_before au|de votre compte>
  - (re)?credit(ons|erons) votre compte
  - attestation de paiement
  - (apparaitre|apparaitra|arrivera) sur votre compte
  - (recevoir|percevoir) (votre|le|ce) remboursement
  - net a payer (au salarie|avant impot)

# Money that goes back: from the reader if the letter claims a debt, to the reader otherwise.
repayment:
  - remboursements?
  - virement<not_before au guichet|en agence|international|permanent|instantane|hors>
  - versement<not_before liberatoire>

# The amount is already paid, or is given for reference.
info:
  - deja (verse|paye|regle|preleve|rembourse|retenu)e?s?
  - (acompte|provision|versement|paiement|reglement)s? (<word> ){0,2}(verse|recu|effectue|paye|appele)e?s?
  - (avez|aviez) (bien |deja )?(paye|regle|verse|declare|acquitte)( (la|votre|une) (taxe|facture|amende))?
  - (bien )?recu (votre|de|la somme)( paiement| reglement| versement)?
  - reception de votre (paiement|reglement)
  - a titre (indicatif|d'information)
  - pour information
  - nouveau loyer
  - loyer( <clause_token>){0,8} (revise|passe*|porte)
  - <not_after aide|allocation|apl|rsa|logement|activite|droits>passer(a|ont)
  - quotient familial
  - retenue a la source
  - quittance
  - a percu
  - remise (totale|gracieuse)
  - avez percu(?! ... <wrongly>)
  - solde( crediteur)? (au|de votre compte)
  - nouveau solde( crediteur)?
  - (total|montant|somme|loyer) (acquitte|encaisse)e?

# A noun for money that the reader receives. Unlike a verb, it may name the amount only in passing.
benefit:
  - (la|cette) (prime|allocation|aide)<not_before d'assurance|annuelle>
  - (votre|vos|une|l'|d') ?(allocation|aide|indemnite|pension|bourse|droit|prestation)s?
  - (votre|une|l'|d') ?(prime d'activite|apl|rsa)
  - restitution
  - cheque energie

# A noun for money that the reader owes. Unlike a verb, it may name the amount only in passing.
charge:
  - (<start>|(la|une|votre|vos|notre|nos|cette|des|les|total|montant) )factures?
  - (impot|imposition|droit|cotisation)s? supplementaires?
  - (droits|frais) (d'inscription|de scolarite|s'elevent)
  - (amende|majoration|penalites?)
  - taxes?
  - (votre|vos) (impots?|redevance)
  - vos cotisations
  - cout<colon>
