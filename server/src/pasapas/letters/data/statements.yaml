# Words that keep a topic from being stated as a fact.

# Before the topic: it is a threat or a possibility.
hypothesis:
  - en cas (de|d')
  - sous peine
  - passe ce
  - passee cette
  - si
  - s'il
  - sinon
  - pourr(a|ait|iez|ont|ons|ions|aient)
  - peu(t|vent) (<word> )?entrainer
  - peu(t|vent) (<word> )?conduire
  - peu(t|vent) (<word> )?donner lieu
  - peu(t|vent) (<word> )?etre
  - peu(t|vent) (<word> )?faire l'objet
  - expos(e|era|erait|ez|eriez|erez)
  - risque*
  - eviter
  - entrain(e|era|erait)
  - susceptible
  - toute? (absence|retard|fausse|somme|dossier)
  - eventuel*
  - serions
  - serons
  - passible
  - vaut
  - vaudra
  - envisag*
  - intention de
  - projet de
  - avant (radiation|sanction|suspension|poursuites)
  - en (payant|optant|choisissant|adherant)
  - (avec|grace a|optez pour) le prelevement
  - (avec|grace a|optez pour) la mensualisation
  - (avec|grace a|optez pour) le paiement en ligne
  - paiement (en ligne|par internet)

# Directly before the topic: it is denied or lifted.
negation:
  - (pas|aucune?|ni|sans)( <word>| d'une?){0,3}
  - levee de (la|votre)
  - annul* (de )?(la |votre |l')?

# After the topic: it is a possibility, or is lifted.
hypothesis_suffix:
  - (<word> ){0,3}pourr(a|ait|ont)
  - (<word> ){0,3}en cas (de|d')
  - (<word> ){0,3}si vous
  - (<word> ){0,3}eventuel*
  - (<word> ){0,3}est (levee|annulee|abrogee)

# Before the topic: a threat, unless decision_taken follows.
condition:
  - a defaut
  - faute (de|d')
  - en l'absence
  - sans reponses?
  - sans nouvelles?
  - sans reglements?
  - sans paiements?
  - sans regularisations?
  - sans retours?
  - sans (ce|ces|cette)

# In the sentence: the condition is the reason for a decision already made.
decision_taken:
  - (a|ont|avez) ete
  - (ai|avons) (decide|du|procede)
  - je (procede|prononce|decide)
  - nous (procedons|suspendons|mettons)
  - (est|sont|etes) (donc|desormais)

# In the sentence: it is boilerplate.
legal_notice:
  - toute (decision|somme)
  - (les|des) sommes ... peuvent
  - (recours|reclamation|contestation) (ne |n')(est pas suspensi*|dispense|suspend|a pas d'effet)
  - droits? d'(acces|opposition)
  - genere automatiquement
  - pas de signature
  - (en dessous de|inferieure?s a) <number>
  - sites?
  - nos agents
  - les cheques
