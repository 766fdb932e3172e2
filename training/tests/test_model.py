import torch

from recognizer.model import PointwiseConvolution, RecurrentHead, Shift


def test_a_pointwise_convolution_gives_the_same_output_in_training_and_evaluation() -> None:
    layer, features = PointwiseConvolution(4, 6), torch.randn(2, 4, 3, 5)
    torch.testing.assert_close(layer.train()(features), layer.eval()(features))


def test_a_shift_adds_its_value_in_training_and_evaluation() -> None:
    layer, features = Shift(4), torch.randn(2, 4, 3, 5)
    layer.value.fill_(0.5)
    for is_training in (True, False):
        torch.testing.assert_close(layer.train(is_training)(features.clone()), features + 0.5)


def test_an_untrained_recurrent_head_leaves_the_logits_unchanged() -> None:
    assert not RecurrentHead(4)(torch.randn(2, 4, 9)).any()
