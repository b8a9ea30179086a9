# The first rule with a matching cue refers the message. A cue is a list of concepts from synonyms/ that must all
# occur, joined with `+`; `|` separates alternatives. `weak_cues` count only when the message names no procedure.
# Failing those, a message is referred when it resembles a rule's model-written `examples` more than any procedure's.
- is_urgent: true
  help_service_codes: [lawyer, point_justice, legal_aid]
  cues:
    - removal
    - leave_france + order
    - violence + partner|passport

- is_urgent: true
  help_service_codes: [point_justice, adil, legal_aid]
  cues:
    - eviction

- help_service_codes: [point_justice, defender_of_rights, legal_aid]
  cues:
    - benefit_office|housing_aid|family_allowance|health_cover + overpayment|suspension|refusal|legal_action
    - permit|visa|immigration_office|status_application|licence|school|public_office + refusal|legal_action
    - public_office + overpayment|suspension
    - benefit_office + fine
  weak_cues:
    - benefit_office|public_office + debt|grievance
  examples:
    - The préfecture turned down my application and I think the decision is unjustified
    - They took away my card and closed my file without giving reasons
    - The CAF claims that I lied about living alone and wants thousands back
    - Our payments were cut after an inspection and they ignore my complaints
    - I have waited over a year for a decision and want to force the administration to act
    - J’ai reçu une décision négative et je veux la faire annuler
    - La caisse prétend que j’ai fraudé et retient tout pour une dette
    - On m’a radié et supprimé mes droits après un contrôle

- help_service_codes: [adil, point_justice, legal_aid]
  cues:
    - landlord|deposit + legal_action|wrongdoing|disagreement|violence
    - deposit + unwilling|refund
    - landlord + disrepair|overpayment|suspension|grievance
    - landlord + rent + lower_or_raise
  weak_cues:
    - landlord + tension|unwilling|debt
    - deposit + tension|negation|landlord
    - disrepair + home
  examples:
    - I moved out months ago and the owner still holds my money, claiming damage that I didn’t cause
    - My landlord enters the flat while I am out and shouts at us
    - The flat is damp, unsafe and infested, and the owner does nothing
    - He suddenly demands extra charges and says that we must be out by Friday
    - Le propriétaire invente des dégradations après l’état des lieux de sortie
    - Mon bailleur exige des arriérés et veut récupérer le logement avant la fin du bail
    - Il y a des cafards et des punaises, l’agence ne fait rien

- help_service_codes: [tax_office, point_justice, defender_of_rights]
  cues:
    - tax + legal_action|wrongdoing|disagreement|refusal|suspension
  examples:
    - An inspector says that I hid money and demands three years of back taxes with penalties
    - L’inspecteur maintient les pénalités malgré mes preuves

- help_service_codes: [point_justice, legal_aid]
  cues:
    - dismissal
    - employer + grievance|unpaid|accident
    - income|business + unpaid
  weak_cues:
    - employer + tension|unwilling|debt
    - income + unwilling
  examples:
    - My boss told me not to come back and never gave me my last wages or leaving papers
    - The restaurant makes us work extra hours for nothing, with no contract
    - They are pushing me to resign or sign a termination since my sick leave
    - I was hurt on the job and the company denies it
    - Mon chef veut me forcer à démissionner
    - J’ai été renvoyé du jour au lendemain sans indemnités ni solde de tout compte
    - L’entreprise ne respecte pas mon contrat et refuse mes congés

- help_service_codes: [point_justice, legal_aid]
  cues:
    - legal_action|wrongdoing|disagreement|violence
    - counterparty|partner + grievance|unpaid
    - counterparty|insured|vehicle + accident
    - counterparty + refusal|overpayment|suspension
    - bank + suspension
    - bank|insured + refusal + refund
  weak_cues:
    - grievance|accident|unpaid|police|refusal|overpayment
    - counterparty + tension|unwilling|debt|refund|negation|disrepair
  examples:
    - I paid a tradesman in advance, the work is botched and he no longer answers
    - The seller hid a defect and won’t give my money back
    - A company keeps billing me for a contract that I cancelled
    - Somebody used my identity to take out credit
    - The insurer offers far less than my loss and blames me
    - We are separating and my partner took the children away
    - My family is fighting over an inheritance
    - The police questioned me and I may be charged with an offence
    - The neighbours make noise every night and damaged my wall
    - L’artisan a encaissé l’acompte et abandonné le chantier
    - Nous nous séparons et mon mari veut me prendre les enfants
    - J’ai prêté de l’argent à quelqu’un qui ne me le rend pas
    - Je suis convoqué par la police pour une audition
