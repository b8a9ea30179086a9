from datetime import date, timedelta


def build_sample_dossier(today: date) -> dict[str, str]:
    """Return a fictional newcomer's values by dossier key. Dates follow `today`, so the deadlines stay ahead."""

    def format_relative_date(day_count: int) -> str:
        return (today + timedelta(days=day_count)).isoformat()

    return {
        "identity.birth_surname": "Okafor",
        "identity.first_names": "Maya",
        "identity.sex": "female",
        "identity.birth_date": "14/05/1995",
        "identity.birth_city": "Lagos",
        "identity.birth_country": "Nigéria",
        "identity.nationality": "Nigériane",
        "identity.nationality_group": "non_eu",
        "identity.status": "employee",
        "identity.arrival_date": format_relative_date(-60),
        "identity.permit_expiry": format_relative_date(300),
        "identity.passport_number": "A50123456",
        "identity.passport_expiry": format_relative_date(1500),
        "identity.driving_licence": "non_eu",
        "identity.phone": "06 39 98 12 34",
        "identity.email": "maya.okafor@example.org",
        "address.street_number": "12",
        "address.street_name": "rue Oberkampf",
        "address.postcode": "75011",
        "address.city": "Paris",
        "address.move_in_date": format_relative_date(-45),
        "tax.number": "1234567890123",
        "tax.has_foreign_income": "no",
        "tax.has_foreign_accounts": "yes",
        "employment.employer_name": "Atelier Lumière",
        "employment.occupation": "Graphiste",
        "employment.start_date": format_relative_date(-50),
        "employment.monthly_net_salary": "1850",
        "housing.status": "tenant",
        "housing.landlord_name": "Claire Martin",
        "housing.monthly_rent": "780",
        "housing.monthly_charges": "60",
        "housing.surface": "24",
        "family.marital_status": "single",
        "family.household": "alone",
        "bank.iban": "FR14 2004 1010 0505 0001 3M02 606",
        "bank.account_holder": "Maya Okafor",
    }
