# Fields by page, in reading order: [x, y, w, h] in PDF points from the top left.

1:
  3916.holder_name: [77, 293, 456.5, 15]
  3916.holder_birth_date: [77, 310, 456.5, 15]
  3916.holder_birth_place: [77, 327, 456.5, 15]
  3916.address: [77, 363.5, 456.5, 32]

2:
  3916.account_kind:
    bank: [65, 70.1, 10.4, 10.1]
    crypto: [65.1, 86.5, 10.2, 10.1]
    life_insurance: [65.1, 103, 10.4, 10.1]
  3916.account_number: [155, 168, 376.5, 14]
  3916.account_type:
    current: [68.6, 209.6, 10.4, 10.1]
    savings: [68.6, 223.3, 10.4, 10.1]
    other: [68.6, 237.6, 10.4, 10.1]
  3916.opening_date: [146.1, 251.2, 141.9, 11.9]
  3916.closing_date: [367.9, 251.4, 142.9, 11.4]
  3916.bank_name: [279, 279, 244, 14]
  3916.bank_address: [73, 321, 450, 13]
  3916.holding_type:
    holder: [68.5, 359, 10.4, 10.1]
    proxy: [68.8, 375.8, 10.4, 9.9]
  3916.crypto_account_number: [72, 467.5, 374, 12]
  3916.crypto_opening_date: [156.6, 490, 133.9, 11.9]
  3916.crypto_closing_date: [385.8, 489.9, 130.9, 11.9]
  3916.crypto_provider_code: [227, 538, 292, 13.5]
  3916.crypto_provider_name: [144, 571, 384, 13.5]
  3916.crypto_provider_address: [251.5, 587.5, 273.5, 13.5]
  3916.crypto_provider_url: [175.5, 620.5, 352, 13.5]
  3916.crypto_holding_type:
    holder: [68.6, 672.5, 10.4, 10.1]
    proxy: [68.6, 688.8, 10.4, 10.1]

3:
  3916.account_use:
    personal: [64.5, 62.5, 10.2, 10.1]
    business: [64.6, 89.8, 10.2, 10.1]
    mixed: [64.5, 116.5, 10.2, 10.1]
  3916.business_name: [73, 144.5, 453.5, 13.5]
  3916.business_legal_form: [214, 165.6, 74.4, 13.2]
  3916.business_siret: [146, 183, 199.5, 13]
  3916.business_address: [63, 216, 463.5, 20]
  3916.principal_birth_surname: [152, 291.5, 134.5, 13.5]
  3916.principal_first_names: [110, 308.5, 415, 13.5]
  3916.principal_birth_date: [160.8, 328, 138.7, 11.9]
  3916.principal_birth_place: [152, 347, 374, 13.5]
  3916.principal_address: [240, 364.5, 290, 13.5]
  3916.policy_name: [73, 549.5, 452, 25]
  3916.policy_number: [73, 589.5, 452, 13.5]
  3916.policy_type:
    capitalization: [67.3, 623, 10.2, 10.1]
    life_insurance: [67.3, 637.5, 10.2, 10.1]
    other: [68.1, 653.6, 10.4, 9.9]
  3916.insurer_name: [73, 696.5, 452, 27.5]

4:
  3916.insurer_address: [74, 52, 457.5, 28]
  3916.policy_risks: [74, 98.5, 457.5, 28.5]
  3916.policy_start_date: [74, 145.5, 457.5, 12.5]
  3916.policy_duration_months: [74, 177, 457.5, 12.5]
  3916.policy_amendment_date: [311.9, 196.3, 142.2, 11.9]
  3916.partial_withdrawal_date: [73.9, 240.5, 138.6, 11.9]
  3916.partial_withdrawal_amount: [284, 236.5, 246.5, 13.5]
  3916.full_withdrawal_date: [74.7, 283.7, 138.4, 12.6]
  3916.full_withdrawal_amount: [284, 283, 246.5, 13.5]
  3916.policy_premiums: [74.5, 324.5, 457, 13.5]
  3916.policy_value: [74.5, 367.5, 456, 27.5]
  3916.signature_place: [244, 424.5, 140.5, 13.5]
  3916.signature_date: [398, 424.5, 117.5, 13.5]
  3916.signatory_name: [282, 457, 229, 13]
  3916.signature: [280, 538, 200, 47]
