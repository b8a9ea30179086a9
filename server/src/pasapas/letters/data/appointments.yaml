# Signs that the reader must attend on a date.

# Before the date: it starts or ends a range of days.
not_appointment_prefix:
  - a (compter|partir) du
  - jusqu'au
  - des le
  - apres le
  - (envoye|adresse|expedie|publie|notifie)e?s? le

# After the date: its time.
time_of_day:
  - (a |de |des |vers |pour |entre |a partir de )?<time>

# Before the date: the label of a field in a summons.
date_label:
  - dates?( et (heure|horaire)s?)?
  - quand
  - jour
  - <start>les?

# After the date: where to go or what to bring.
attendance:
  - presente?
  - presence
  - comparaitre
  - muni(e|r|ssez)?
  - apport(er|ez)
  - (salle|guichet|bureau|cabinet) (<number_sign> ?)?\w?<number>
  - (laiss|permett|facilit)* (l'|le libre )acces

# At the start of the next sentence: the reader must be there.
attendance_required:
  - votre (presence|participation) (y )?est
  - vous y (serez|etes)
  - vous (devez|devrez) (y assister|etre presente?|comparaitre)
  - merci d'etre presente?

# Before the date: an event that may be open to everyone.
collective_event:
  - reunion
  - session
  - seance
  - atelier
  - journee
  - formation
  - visite
  - conference
  - assemblee
  - conseil
  - (coupure|travaux|ouverture|fermeture)

# Around the date: the reader in particular is expected.
personal_invitation:
  - convocation
  - rendez-vous
  - audience
  - (etes|serez) (inscrite?|attendue?|invitee?|conviee?)
  - vous (invit|convi|attend|inscri)*
  - presence
  - obligatoire
  - prescrite?s?
  - participation
  - <not_after pas>convoqu*
  - etre entendue?
  - serez entendue?

# Before a date with a time: an appointment has moved to it.
rescheduled_prefix:
  - <rescheduled> (au|le)

# After the date: one time, not a range.
exact_time:
  - a <time>

# In the sentence: a body meets to decide on the reader's file.
closed_meeting:
  - commission ... (se reuni*|siege*|statuer*|examiner*)
  - (dossier|recours|demande) ... (examine|etudie|soumis|presente)e? ... (seance|commission|reunion)
  - passera en commission
