# How letters name the documents of the catalog, by document code.

identity_document:
  - (piece|justificatif|carte|document|titre)s? (nationale )?d'identite
child_identity_document:
  - (piece|justificatif|carte) d'identite de (l'|votre |vos |chaque )enfants?
spouse_identity_document:
  - piece d'identite (du|de votre) (conjointe?|epou(x|se))
  - titre de sejour (du|de votre) (conjointe?|epou(x|se))
  - passeport (du|de votre) (conjointe?|epou(x|se))
passport:
  - passeports?
residence_permit:
  - (titre|carte) de sejour
visa:
  - visa<not_before visale>
  - vls-ts
birth_certificate:
  - (acte|extrait|certificat) de naissance
child_birth_certificate:
  - actes? de naissance (de l'|de votre |de vos |de chaque |des )(enfants?|fils|fille)
marriage_certificate:
  - (acte|certificat) de mariage
family_record_book:
  - livret de famille
identity_photo:
  - photo(graphie)?s? d'identite
  - e-photos?
proof_of_address:
  - (justificatif|preuve)s? de domicile
bank_details:
  - rib
  - releve d'identite bancaire
payslips:
  - (bulletin|fiche)s? de (salaire|paie|paye)
employment_contract:
  - contrat de travail
enrolment_certificate:
  - (certificat|attestation) de scolarite
school_registration_certificate:
  - certificat d'inscription scolaire
academic_transcript:
  - releves? de notes
vaccination_record:
  - carnet de (sante|vaccinations?)
  - (justificatif|certificat) des? vaccinations?
tax_notice:
  - avis (d'impot|d'imposition|de non-imposition|de situation declarative)
tax_return_copy:
  - copie de (la|votre) declaration de revenus
foreign_income_statement:
  - justificatifs? ... revenus ... (etrangere?s?)
foreign_tax_certificate:
  - impot (paye|acquitte) a l'etranger
foreign_account_statement:
  - releves? ... comptes? ... l'etranger
proof_of_resources:
  - justificatifs? de (vos )?(ressources|revenus)
financial_hardship_evidence:
  - justificatifs? de (vos )?ressources et (de )?(vos )?charges
proof_of_cohabitation:
  - (justificatif|preuve)s? de (la |votre )?communaute de vie
  - (justificatif|preuve)s? de (la |votre )?vie commune
lease:
  - contrat de (location|bail)
  - copie (du|de votre) bail
  - bail signe
rent_certificate:
  - attestation de loyer
rent_receipts:
  - quittances? de loyer
  - dernieres quittances
visale_certificate:
  - (visa|garantie) visale
home_insurance_certificate:
  - attestation d'assurance<not_before maladie|scolaire|auto|du vehicule>
health_cover_certificate:
  - attestation (d'assurance maladie|de droits)
s1_form:
  - (formulaire|document portable) (s1|51)
work_permit:
  - autorisation de travail
work_activity_certificate:
  - attestation d'activite professionnelle
business_activity_proof:
  - kbis
  - avis de situation (au repertoire )?sirene
professional_qualification:
  - diplomes?
non_conviction_declaration:
  - declaration ... non-condamnation
ofii_medical_certificate:
  - certificat medical ... ofii
republic_principles_commitment:
  - engagement a respecter les principes
driving_licence:
  - permis de conduire
driving_record:
  - attestation des? droits a conduire
vehicle_registration_certificate:
  - certificat d'immatriculation
  - carte grise
conformity_certificate:
  - certificat de conformite
roadworthiness_report:
  - controle technique
vehicle_purchase_proof:
  - certificat de cession
  - facture d'achat
vehicle_tax_clearance:
  - quitus fiscal
customs_certificate:
  - certificat (de dedouanement|846 ?a)
