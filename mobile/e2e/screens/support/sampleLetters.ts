import { formatRelativeDate } from "./dates";

function formatLetterDate(dayCount: number): string {
  return formatRelativeDate(dayCount, "d MMMM yyyy");
}

const CAF_HEADING = [
  "Caisse d'allocations familiales de Paris",
  `Paris, le ${formatLetterDate(-5)}`,
  "Madame, Monsieur,",
];

export const DEADLINE_LETTER = [
  ...CAF_HEADING,
  "Pour étudier votre demande d'aide au logement, il nous manque",
  "une attestation de loyer et un relevé d'identité bancaire.",
  `Merci de nous retourner ces documents avant le ${formatLetterDate(2)}.`,
  "Nous vous verserons ensuite 212,00 € par mois.",
];

export const PERIOD_LETTER = [
  ...CAF_HEADING,
  "Vous avez reçu un trop-perçu de 1 640,00 €.",
  "Vous devez rembourser cette somme dans un délai de 15 jours",
  "à compter de la réception de ce courrier.",
];

export const INFORMATION_LETTER = [
  ...CAF_HEADING,
  "Nous avons bien enregistré votre nouvelle adresse.",
  "Vous n'avez aucune démarche à effectuer.",
];

export const FINE_LETTER = [
  "ANTAI - Agence nationale de traitement automatisé des infractions",
  "AVIS DE CONTRAVENTION",
  `Date de l'avis de contravention : ${formatLetterDate(-5)}`,
  `L'amende minorée est de 90 € si vous payez avant le ${formatLetterDate(10)}.`,
  `L'amende forfaitaire de 135 € est à payer avant le ${formatLetterDate(40)}.`,
  "Passé ce délai, l'amende majorée est de 375 €.",
];

export const REMOVAL_ORDER_LETTER = [
  "PRÉFECTURE DU RHÔNE",
  `Lyon, le ${formatLetterDate(-5)}`,
  "Arrêté portant obligation de quitter le territoire français",
  "Article 1 : vous êtes obligé de quitter le territoire français.",
  "Vous pouvez former un recours devant le tribunal administratif",
  "dans un délai de 30 jours.",
];

export const SCAM_LETTER = [
  "Assurance Maladie",
  `Paris, le ${formatLetterDate(-5)}`,
  "Votre carte Vitale arrive à expiration.",
  "Pour recevoir votre nouvelle carte Vitale, vous devez payer 29,90 €",
  `avant le ${formatLetterDate(11)} sur www.ameli-renouvellement.example.com`,
  "en saisissant votre numéro de carte bancaire.",
];
