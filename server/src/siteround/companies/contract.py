from siteround.companies.models import Company
from siteround.errors import ForbiddenError


def check_contract(company: Company) -> None:
    if not company.has_valid_contract:
        raise ForbiddenError("contract_inactive", f"The contract is {company.contract_state}")
