from ringsum.housing.admin.listings import HousingListingAdmin

__all__ = ["HousingListingAdmin"]
