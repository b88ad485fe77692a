from dev.seed.plant import DemoPlant


def seed_parts(plant: DemoPlant) -> None:
    pass


def seed_part_usage(plant: DemoPlant) -> None:
    pass
