from dev.seed.plant import DemoPlant


def seed_planning(plant: DemoPlant) -> None:
    pass
