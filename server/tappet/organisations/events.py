class DailyEditLimitChanged:
    """Published after Organisation.daily_edit_limit is set."""
