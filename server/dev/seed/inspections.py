from dev.seed.plant import DemoPlant


def seed_inspections(plant: DemoPlant) -> None:
    pass
