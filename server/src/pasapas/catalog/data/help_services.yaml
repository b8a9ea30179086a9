- code: point_justice
  name:
    en: Point-justice
    fr: Point-justice
  description:
    en: >-
      Free legal information near your home, and a free first consultation with a lawyer.
    fr: >-
      Des informations juridiques gratuites près de chez vous, et une première consultation gratuite avec un avocat.
  url: https://lannuaire.service-public.gouv.fr/navigation/permanence_juridique
  sources:
    - id: F20706
      publisher: Service Public
      title: "Comment consulter gratuitement un avocat ?"
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F20706
      updated_on: 2026-07-22

- code: legal_aid
  name:
    en: Legal aid (aide juridictionnelle)
    fr: Aide juridictionnelle
  description:
    en: >-
      If your income is low, the State can pay all or part of your legal costs. Check whether you qualify.
    fr: >-
      Si vos ressources sont faibles, l’État peut payer tout ou partie de vos frais de justice. Vérifiez si vous y avez droit.
  url: https://www.aidejuridictionnelle.justice.fr/simulateur
  sources:
    - id: F18074
      publisher: Service Public
      title: "Aide juridictionnelle lors d’une procédure en France"
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F18074
      updated_on: 2026-11-30

- code: lawyer
  name:
    en: Find a lawyer
    fr: Trouver un avocat
  description:
    en: >-
      The national directory of lawyers. Some appeal periods are very short, so call without waiting.
    fr: >-
      L’annuaire national des avocats. Certains délais de recours sont très courts : appelez sans attendre.
  url: https://www.cnb.avocat.fr/annuaire-des-avocats-de-france
  sources:
    - id: F18362
      publisher: Service Public
      title: "Obligation de quitter le territoire français (OQTF)"
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F18362
      updated_on: 2024-11-13

- code: defender_of_rights
  name:
    en: Défenseur des droits
    fr: Défenseur des droits
  description:
    en: >-
      Free help in a dispute with a public service, once you have complained to it. Asking does not pause the time limit for going to court.
    fr: >-
      Une aide gratuite en cas de litige avec un service public, après une réclamation auprès de ce service. Le saisir ne suspend pas le délai pour aller en justice.
  url: https://www.defenseurdesdroits.fr/carte-des-delegues
  sources:
    - id: F13158
      publisher: Service Public
      title: "Litige avec l'administration : saisir le Défenseur des droits"
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F13158
      updated_on: 2026-04-29

- code: france_services
  name:
    en: France Services
    fr: France Services
  description:
    en: >-
      A local desk where an adviser helps you with your paperwork and online procedures.
    fr: >-
      Un guichet de proximité où un conseiller vous aide dans vos démarches, sur papier ou en ligne.
  url: https://lannuaire.service-public.gouv.fr/navigation/france_services
  sources:
    - id: F358
      publisher: Service Public
      title: "Impôt sur le revenu - Déclaration de revenus annuelle"
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F358
      updated_on: 2026-11-20
    - id: F1050
      publisher: Service Public
      title: "Certificat d’immatriculation : immatriculer un véhicule d'occasion"
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1050
      updated_on: 2026-02-06

- code: tax_office
  name:
    en: Your tax office
    fr: Votre service des impôts
  description:
    en: >-
      Ask your local office about your own file. The phone line answers general questions on working days, 8:30 to 19:00, for the price of a call.
    fr: >-
      Contactez votre service pour votre propre dossier. Le numéro répond aux questions générales les jours ouvrés, de 8 h 30 à 19 h, au prix d’un appel.
  url: https://www.impots.gouv.fr/portail/contacts
  phone: "0809 401 401"
  sources:
    - id: F358
      publisher: Service Public
      title: "Impôt sur le revenu - Déclaration de revenus annuelle"
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F358
      updated_on: 2026-11-20

- code: adil
  name:
    en: Adil housing advice
    fr: Adil
  description:
    en: >-
      Your département’s housing information agency, for questions about a lease, a landlord or an agency.
    fr: >-
      L’agence d’information sur le logement de votre département, pour vos questions sur un bail, un propriétaire ou une agence.
  url: https://www.anil.org/qui-sommes-nous/reseau-des-adil/
  sources:
    - id: F1165
      publisher: Service Public
      title: "Bail d’habitation : quelles différences entre logement vide et logement meublé ?"
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F1165
      updated_on: 2026-03-06
    - id: F375
      publisher: Service Public
      title: "Frais d'agence immobilière à la location d'un logement d'habitation"
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F375
      updated_on: 2026-01-12

- code: prefecture
  name:
    en: Your préfecture
    fr: Votre préfecture
  description:
    en: >-
      The office that decides on residence permits where you live.
    fr: >-
      L’administration qui décide des titres de séjour dans votre département.
  url: https://lannuaire.service-public.gouv.fr/navigation/prefecture
  sources:
    - id: F15898
      publisher: Service Public
      title: "Travail d'un étranger en France : carte de séjour - salarié/travailleur temporaire"
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F15898
      updated_on: 2026-05-01

- code: cpam
  name:
    en: Your health insurance office (CPAM)
    fr: Votre caisse d’assurance maladie (CPAM)
  description:
    en: >-
      Answers questions about your cover. If a complaint fails, its mediator helps for free.
    fr: >-
      Elle répond à vos questions sur vos droits. Si une réclamation n’aboutit pas, son médiateur intervient gratuitement.
  url: https://www.ameli.fr/assure/adresses-et-contacts
  sources:
    - id: F20849
      publisher: Service Public
      title: "Comment recourir au Médiateur de l'Assurance maladie (régime général) ?"
      url: https://www.service-public.gouv.fr/particuliers/vosdroits/F20849
      updated_on: 2026-09-30
