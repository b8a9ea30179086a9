due:
  - payer|payez|payable|regler|reglez|reglement|acquitt*|(?<!nous )vous (nous )?devez|redevable|dette|creance|impayee?s?|arrieres?|debiteur|reclam(ee?s?|ons)
  - (montant|somme|total|solde|reste|restant|restent|cotisation|loyer)s? due?s?(?! \w{3})|a votre charge|exigible|decouvert|dues?(?= ?:)
  - (nous|a|devez|de) rembourser|remboursez|(?<!vous )verser|versez|trop-(percu|verse)|indus?|indument|a tort|en trop
  - prelevee?s?|preleverons|prelevement(?! a la source)|debitee?s?|factur(e|ee|es|ees|erons)|retenues? de|retiendrons
  - amende|minoree?|majoree?|majoration|penalites?|timbres?|taxe|post-stationnement|condamn*|supplementaires?|rappel d'impot|en notre faveur
  - reglant|payant|versant
  - virer|condamner au paiement
  - (nous|devez|a) (reverser|restituer la somme)|retard de|debitrice
  - nous (adresser|envoyer|faire parvenir)|pas (encore )?recu (votre|le) (paiement|reglement|versement|loyer)|n'avez pas (paye|regle|verse|acquitte)|solde [\w ']{0,20}(?= [-]$)
  - du nous parvenir|(pas|toujours pas) (ete )?(parvenue?|reglee?|payee?|acquittee?|honoree?)s?
refund:
  - (sera|seront|va etre|vous est|vous sont|vous a ete) (\w{4,16} )?(versee?|viree?|remboursee?|creditee?|restituee?|accordee?|attribuee?)s?
  - vous (verserons|versons|rembourserons|remboursons|restituerons|restitue|restituons|verser|rembourser|restituer|devons|dois)|serez remboursee?
  - (recevrez|percevrez|toucherez)|allez (recevoir|percevoir)|en votre faveur|a votre credit|crediteur|avez droit|beneficie(z|rez) d(e|'une?)|un avoir|excedent
  - a (percevoir|recevoir|restituer)|restitution|degrevement|(montant|total|somme|net|solde) (rembourse|verse|restitue)e?|un rappel|rappel de (droits|prestations)|trop-paye
  - (votre|vos|une|l'|d') ?(allocation|aide|prime d'activite|indemnite|pension|bourse|apl|rsa|droit)s?|allocation (journaliere|mensuelle)|(procede|procedons|procederons) au (virement|versement|remboursement)
  - un credit de
  - ci-joint (un|notre|mon) (cheque|virement)|lettre-cheque|vous (adress|envo[iy]|f)\w{1,6} un (cheque|virement)
  - vous (octroyer|accorder|attribuer|allouer|accordons|attribuons|accorde|attribue)|secours|indemnisee?
  - vous (retroced|recredit|revers)(ons|erons)|geste commercial|prise? en charge
  - credit(ons|erons)|vous (est|sont|reste) due?s?
  - (la|cette) (prime|allocation|aide)(?! d'assurance| annuelle)
  - nous vers(ons|erons)|a votre profit
  - nous (vous )?avons (vire|credite)
# Money that goes back: from the reader if the letter claims a debt, to the reader otherwise.
repayment:
  - remboursements?|virement|versement
info:
  - deja (verse|paye|regle|preleve|rembourse|retenu)e?s?|(acomptes?|provisions?|versements?|paiements?|reglements?) (\w{2,10} ){0,2}(versee?|recue?|effectuee?|payee?|appelee?)s?
  - avez (paye|regle|verse|declare|acquitte)|(bien )?recu (votre|de|la somme)( paiement| reglement| versement)?|reception de votre (paiement|reglement)|a titre (indicatif|d'information)|pour information
  - nouveau loyer|loyer ... (revise|passe*|porte)|passer(a|ont)|quotient familial|retenue a la source|quittance|avez percu(?! ... (a tort|en trop))|a percu
  - remise (totale|gracieuse)
