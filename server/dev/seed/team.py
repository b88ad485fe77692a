from dev.seed.plant import DemoPlant


def seed_team(plant: DemoPlant) -> None:
    pass
