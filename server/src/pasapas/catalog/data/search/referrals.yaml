# The first rule with a matching cue refers the message. A cue is a list of concepts from synonyms/ that must all
# occur, joined with `+`; `|` separates alternatives.
- is_urgent: true
  help_service_codes: [lawyer, point_justice, legal_aid]
  cues:
    - removal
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

- help_service_codes: [adil, point_justice, legal_aid]
  cues:
    - landlord|deposit + legal_action|wrongdoing|disagreement|violence
    - deposit + unwilling|refund
    - landlord + disrepair|overpayment|suspension|grievance

- help_service_codes: [tax_office, point_justice, defender_of_rights]
  cues:
    - tax + legal_action|wrongdoing|disagreement|refusal

- help_service_codes: [point_justice, legal_aid]
  cues:
    - legal_action|wrongdoing|disagreement|violence|dismissal
    - employer|counterparty|partner + grievance|unpaid
    - counterparty + refusal|overpayment
    - income|business + unpaid
    - bank + suspension
    - bank|insured + refusal + refund
