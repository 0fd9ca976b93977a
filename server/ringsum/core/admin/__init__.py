from ringsum.core.admin.reference_data import CityAdmin, LegalPageAdmin

__all__ = ["CityAdmin", "LegalPageAdmin"]
