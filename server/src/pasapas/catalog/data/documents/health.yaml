- code: health_cover_certificate
  group: identity
  name:
    en: Health insurance certificate
    fr: Attestation d’assurance maladie
  official_name: Attestation d’assurance maladie
  description:
    en: Proves that your medical costs are covered.
    fr: Prouve que vos frais de santé sont couverts.
  accepted:
    en: Your attestation de droits from ameli, or your insurer’s certificate, with your name and the dates of cover.
    fr: >-
      Votre attestation de droits ameli, ou l’attestation de votre assureur, avec votre nom et les dates de
      couverture.

- code: s1_form
  group: identity
  name:
    en: S1 form
    fr: Formulaire S1
  official_name: Document portable S1
  description:
    en: Lets you join French health insurance while another European country remains responsible for you.
    fr: Permet de vous inscrire à l’Assurance maladie quand vous relevez toujours d’un autre pays européen.
  accepted:
    en: Every page of the S1 issued by your health insurer or pension fund in that country.
    fr: Toutes les pages du S1 délivré par votre caisse de maladie ou de retraite dans ce pays.
