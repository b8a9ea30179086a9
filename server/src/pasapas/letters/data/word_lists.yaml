# Sets of words that any phrase can include as <name>. cues.py describes the phrase syntax.

# Verbs that introduce a state.
is_or_remains:
  - est
  - sont
  - reste
  - restent
  - demeure
  - demeurent

# The future passive.
will_be:
  - sera
  - seront
  - (va|vont) (vous )?etre

# Verbs of payment, as an infinitive or an imperative.
pay_verb:
  - pay(er|ez)
  - regl(er|ez)
  - acquitt(er|ez)
  - vers(er|ez)

# Verbs that hand information over, in any form.
send_verb:
  - communiqu*
  - transmett*
  - r?envoy*
  - retourn*
  - remett*
  - indiqu*
  - donn*

# Verbs that put information on a form or give it on a call, in any form.
enter_verb:
  - renseign*
  - saisi*
  - confirm*
  - adress*
  - entr(er|ez)
  - fourni*
  - complet*
  - inscri*
  - rappel*
  - prepar*
  - not(er|ez)

# Participles of a payment by the reader.
paid:
  - payee?s?
  - reglee?s?
  - versee?s?
  - acquittee?s?

# Participles of a payment to the reader.
paid_out:
  - (re)?versee?s?
  - viree?s?
  - remboursee?s?
  - (re)?creditee?s?
  - restituee?s?
  - accordee?s?
  - attribuee?s?

# Participles of something that the reader was asked to do.
done:
  - <paid>
  - recue?s?
  - parvenue?s?
  - repondu
  - transmise?s?
  - retournee?s?
  - envoyee?s?
  - regularisee?s?
  - fournie?s?
  - remise?s?
  - produite?s?
  - completee?s?
  - effectuee?s?
  - deposee?s?
  - communiquee?s?
  - adressee?s?
  - intervenue?s?
  - faite?s?
  - approvisionnee?s?

# Participles of a date that has moved.
rescheduled:
  - reportee?
  - deplacee?
  - decalee?
  - avancee?
  - repoussee?
  - renvoyee?
  - prolongee?
  - prorogee?

# Words that make a payment an overpayment.
wrongly:
  - a tort
  - en trop
  - indument
  - par erreur
  - deux fois

# Nouns for a movement of money.
transfer:
  - paiement
  - reglement
  - versement
  - virement
  - remboursement

# Figures from which a tax or a benefit is calculated.
income:
  - revenus?<not_before de solidarite>
  - ressources
  - salaires?
  - chiffre d'affaires
  - base de (calcul|remboursement)
  - assiette
  - valeur locative

# Anyone with time limits of their own, other than the reader.
third_party:
  - administration
  - service
  - commission
  - caisse
  - prefet
  - prefecture
  - mediateur
  - bailleur
  - proprietaire
  - banque
  - tribunal
  - employeur
  - defendeur
  - (entreprise|prestataire|syndic|technicien|expert)
  - (assureur|organisme|medecin|creancier|partie adverse)

# Words that make an awaited reply the sender's, not the reader's.
from_sender:
  - de (notre|nos|l'|la |sa )
  - du

# The first ordinals, in words and in digits.
ordinal:
  - premiere?
  - (lere?|lre)
  - \d ?(e|eme)
  - deuxieme
  - seconde?
  - troisieme

# What a letter calls itself.
document_type:
  - avis
  - facture
  - notification
  - courrier
  - lettre
  - edition
  - relance
  - releve
  - decompte
  - attestation
  - convocation
  - appel
  - decision
  - arrete
  - ordonnance
  - acte
  - mise en demeure
  - commandement
  - quittance

# Bodies from which a private company's small print distances itself.
official_body:
  - administrations?
  - etat
  - publi(c|que)s?
  - officiel*
  - insee
  - inpi
  - greffes?
  - urssaf
  - rcs
  - prefectures?
  - caf
  - assurance maladie
  - gouvernement*

# Participles of a link between two bodies.
affiliated:
  - affiliee?
  - liee?
  - rattachee?
  - mandatee?
  - agreee?

# Who signs a letter.
job_title:
  - maire
  - direct(eur|rice|ion)
  - prefete?
  - greffiere?
  - comptable
  - responsable
  - conseillere?
  - correspondante?
  - caisse
  - caf
  - inspect(eur|rice)
  - controleu(r|se)
  - agent
  - equipe
  - service
  - chef(fe)?
  - adjointe?
  - gestionnaire
  - technicien(ne)?

# An imperative, other than a courtesy or a piece of advice.
imperative:
  - <not_before rendez|assez|retrouvez|consultez|conservez|gardez|parlez|avez|sachez|notez|comptez|<stem>erez>\w<stem>ez

# A clause such as "les pièces ne sont pas reçues".
failure_clause:
  - (<elided_word> ){0,8}(ne|n') ?(<elided_word> ){1,3}(pas|aucune?|rien) (<word> ){0,2}<done>

# Future verbs that state the reader's duty or interest, not the sender's plan.
obligation_future:
  - devr(a|ont)
  - faudra
  - conviendra
  - appartiendra
  - suffira
  - permettr(a|ont)
  - evitera
  - vaudra

# Up to nine tokens that introduce no other subject or date.
same_clause:
  - (<not_before remplac|et |mais |qui |car |le \d|du |au |celui|celle><token> ){0,9}

# Participles of a date that no longer holds.
cancelled:
  - <rescheduled>
  - annulee?
  - remplacee?
  - supprimee?

# Verbs that recall an earlier request.
past_request_verb:
  - deviez
  - devai(t|ent)
  - etai(t|ent)<not_before pas>
  - etiez
  - aviez
  - avions
  - avai(s|t)
  - (auriez|aurait|auraient) du
  - invit(ais|ait|ions)
  - demand(ais|ait|ions)
  - disposiez

# Where a document waits to be collected.
pickup_point:
  - guichet
  - accueil
  - mairie
  - etude
  - agence
  - bureau
  - prefecture

# Words for the end of a procedure.
closes:
  - close?s?
  - clotur*
  - termin*
  - s'achev*
  - fin
  - fermera

# An entry in a directory.
listing:
  - inscription
  - inscrire
  - enregistrement
  - referencement
  - publication
  - insertion
  - parution
  - figurer

# The stems of verbs whose negation is not bad news.
neutral_verb:
  - depass
  - exced
  - necessit
  - appelle
  - constitue
  - suspend
  - vaut
  - change
  - demand
  - hesitez
  - oubliez
  - tenez
  - communiquez
  - repondez
  - envoyez
  - donnez
  - cliquez

# Infinitives that set a task after "à", as in "à retourner".
task_verb:
  - (payer|regler|acquitter)
  - (verser|reverser|rembourser)
  - (retourner|r?envoyer|adresser|transmettre|communiquer)
  - (rendre|remettre|deposer|fournir|produire)
  - (remplir|completer|declarer)
  - (effectuer|faire|retirer)

# What starts the name of a street.
street_type:
  - (rue|avenue|av|boulevard|bd)
  - (quai|cours|allee|impasse)
  - (place|square|esplanade|parvis)

# Participles that date a document.
issued:
  - (emis|edite|etabli|imprime|genere|dresse|date)e?
  - (expedie|envoye|signifie|delivre|notifie)e?

# Words that start a new request after the account of an earlier one.
present_request:
  - (demandons|invitons|prions)
  - (merci|veuillez)
  - (devez|doit|doivent|devrez|devra)
  - (pouvez|disposez|avez)
  - (mais|et|a) <task_verb>
  - mais

# Participles that set a future date.
scheduled:
  - (fixe|programme|prevu|planifie)e?
  - (reserve|attribue|pris)e?
  - (inscrit|convoque)e?
