# Fields by page, in reading order: [x, y, w, h] in PDF points from the top left.

1:
  2042_c_pro.surname: [306.3, 87.3, 255.4, 14.7]
  2042_c_pro.first_names: [306.3, 105.3, 255.4, 14.7]
  2042_c_pro.address: [306.3, 123.3, 255.4, 50.7]
  2042_c_pro.operator_surname: [200.3, 225.3, 177.7, 14.7]
  2042_c_pro.operator_first_names: [200.3, 243.3, 177.7, 14.7]
  2042_c_pro.business_address: [200.3, 261.3, 177.7, 32.7]
  2042_c_pro.siret: [200.3, 297.3, 155.4, 14.7]
  2042_c_pro.income_category:
    ba: [235.6, 316.9, 8.5, 8.5]
    bic: [291.6, 316.9, 8.5, 8.5]
    bnc: [347.6, 316.9, 8.5, 8.5]
  2042_c_pro.spouse_operator_surname: [385.3, 225.3, 177.7, 14.7]
  2042_c_pro.spouse_operator_first_names: [385.3, 243.3, 177.7, 14.7]
  2042_c_pro.spouse_business_address: [385.3, 261.3, 177.7, 32.7]
  2042_c_pro.spouse_siret: [385.3, 297.3, 155.4, 14.7]
  2042_c_pro.spouse_income_category:
    ba: [420.6, 316.9, 8.5, 8.5]
    bic: [476.6, 316.9, 8.5, 8.5]
    bnc: [532.6, 316.9, 8.5, 8.5]
  2042_c_pro.flat_rate_sales_turnover: [221.1, 421.5, 39.8, 10.4]
  2042_c_pro.flat_rate_services_turnover: [221.1, 451.5, 39.8, 10.4]
  2042_c_pro.flat_rate_professional_receipts: [221.1, 559.5, 39.8, 10.4]
  2042_c_pro.spouse_flat_rate_sales_turnover: [344.1, 421.5, 39.8, 10.4]
  2042_c_pro.spouse_flat_rate_services_turnover: [344.1, 451.5, 39.8, 10.4]
  2042_c_pro.spouse_flat_rate_professional_receipts: [344.1, 559.5, 39.8, 10.4]
  2042_c_pro.signature_place: [30, 702, 170, 16]
  2042_c_pro.signature_date: [216, 702, 81, 16]
  2042_c_pro.signature: [303, 699, 235, 136]

3:
  2042_c_pro.sales_turnover: [220.8, 169.5, 39.8, 10.4]
  2042_c_pro.services_turnover: [220.8, 181.5, 39.8, 10.4]
  2042_c_pro.spouse_sales_turnover: [342.7, 169.5, 39.8, 10.4]
  2042_c_pro.spouse_services_turnover: [342.7, 181.5, 39.8, 10.4]

6:
  2042_c_pro.professional_receipts: [229.3, 187.5, 39.8, 10.4]
  2042_c_pro.spouse_professional_receipts: [351.2, 187.5, 39.8, 10.4]

8:
  2042_c_pro.flat_rate_tax_refund: [532.4, 571.5, 39.8, 10.4]
