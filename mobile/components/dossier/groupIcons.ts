import type { IconName } from "@/components/ui/Icon";
import type { DossierGroup } from "@/lib/api/generated";

export const GROUP_ICONS: Record<DossierGroup, IconName> = {
  identity: "person-outline",
  address: "location-outline",
  tax: "receipt-outline",
  employment: "briefcase-outline",
  housing: "home-outline",
  family: "people-outline",
  bank: "card-outline",
};
