import { getDateFromToday } from "./dates";

// These letters are fictional.

const DATELINE = `Paris, le ${getDateFromToday(-10).french}`;

export function buildTaxLetter(dayCountToDeadline: number): string[] {
  return [
    "DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES",
    "Service des impôts des particuliers de Paris",
    DATELINE,
    "Objet : avis d'impôt sur le revenu",
    "Madame, Monsieur,",
    `Vous devez payer la somme de 412,50 € au plus tard le ${getDateFromToday(dayCountToDeadline).french}.`,
  ];
}

export const RECEIPT_PERIOD_LETTER = [
  "Caisse d'allocations familiales de Paris",
  DATELINE,
  "Madame, Monsieur,",
  "Merci de nous envoyer votre relevé d'identité bancaire dans un délai de 15 jours",
  "à compter de la réception de ce courrier.",
];

export const REMOVAL_ORDER_LETTER = [
  "PRÉFECTURE DE POLICE",
  DATELINE,
  "Arrêté portant obligation de quitter le territoire français",
  "Vous pouvez former un recours devant le tribunal administratif dans un délai de 30 jours.",
];

export const SCAM_LETTER = [
  "Assurance Maladie",
  DATELINE,
  "Votre carte Vitale arrive à expiration.",
  `Pour recevoir votre nouvelle carte Vitale, vous devez payer 29,90 € avant le ${getDateFromToday(20).french}`,
  "sur www.ameli-renouvellement.example.com en saisissant votre numéro de carte bancaire.",
];
