import pytest

from ringsum.core.coordinates import is_in_bavaria

BAVARIAN_POSITIONS = {
    "München": (48.137, 11.575),
    "Aschaffenburg": (49.975, 9.149),
    "Berchtesgaden": (47.632, 13.002),
    "Freilassing": (47.840, 12.980),
    "Hof": (50.313, 11.913),
    "Lindau": (47.546, 9.684),
    "Neu-Ulm": (48.392, 10.011),
    "Oberstdorf": (47.410, 10.279),
    "Passau": (48.574, 13.465),
}
OTHER_POSITIONS = {
    "Fulda": (50.554, 9.676),
    "Innsbruck": (47.269, 11.404),
    "Plzeň": (49.747, 13.378),
    "Salzburg": (47.800, 13.044),
    "Stuttgart": (48.778, 9.180),
}


@pytest.mark.parametrize("city_name", BAVARIAN_POSITIONS)
def test_position_is_in_bavaria(city_name):
    assert is_in_bavaria(*BAVARIAN_POSITIONS[city_name]) is True


@pytest.mark.parametrize("city_name", OTHER_POSITIONS)
def test_position_in_a_neighbouring_state_is_outside_bavaria(city_name):
    assert is_in_bavaria(*OTHER_POSITIONS[city_name]) is False
